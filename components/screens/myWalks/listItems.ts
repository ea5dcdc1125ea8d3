import type { InstalledWalk } from '@/utils/download/types';
import type { Session } from '@/utils/recording/types';
import type { ProblemDraft } from '@/utils/report/draft';

export type MyWalksItem = { key: string } & (
  | { kind: 'walk'; walk: InstalledWalk }
  | { kind: 'session'; session: Session }
  | { kind: 'draft'; draft: ProblemDraft }
);

export interface MyWalksSection {
  key: 'walks' | 'sessions' | 'drafts';
  data: MyWalksItem[];
}

/** Leaves out empty sections. */
export function createSections(
  walks: InstalledWalk[],
  sessions: Session[],
  drafts: ProblemDraft[],
): MyWalksSection[] {
  const sections: MyWalksSection[] = [
    {
      key: 'walks',
      data: walks.map((walk) => ({ key: `walk:${walk.walkId}`, kind: 'walk', walk })),
    },
    {
      key: 'sessions',
      data: sessions.map((session) => ({ key: `session:${session.id}`, kind: 'session', session })),
    },
    {
      key: 'drafts',
      data: drafts.map((draft) => ({ key: `draft:${draft.id}`, kind: 'draft', draft })),
    },
  ];
  return sections.filter(({ data }) => data.length > 0);
}
