import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Catalogue: undefined;
  MyWalks: undefined;
  Settings: undefined;
};

/** Each route's parameters are its screen's props. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  WalkDetail: { walkId: string };
  RouteMap: { walkId: string; stageIndex?: number };
  GeologyMap: { walkId: string };
  PhotoGuide: { walkId: string; mode: 'trail' | 'virtual' };
  Selfie: { walkId: string; selfieSpotId: string };
  Timescale: { periodId?: string } | undefined;
  Report: { walkId: string } | { draftId: string };
  SessionDetail: { sessionId: string };
  Credits: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends StackRoutes {}
  }
}
