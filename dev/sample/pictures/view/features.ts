import { clamp } from '@/utils/geodesy/interpolate';

import type { Markup } from '../svg/elements';
import type { LandmarkKind, Side, ViewFeature } from '../types';
import {
  createSprite,
  getSideSign,
  getUnitsPerMetre,
  type Sprite,
  type ViewContext,
} from './context';
import { createCrossingSprites } from './crossings';
import { drawCafe, drawFarm, drawToilets } from './landmarks/houses';
import { drawColliery, drawLimeKiln } from './landmarks/industry';
import {
  drawCastle,
  drawCathedral,
  drawChurch,
  drawObelisk,
  drawRamparts,
  drawToposcope,
  drawTrigPoint,
} from './landmarks/monuments';
import { drawCarPark, drawRailway, drawStation, drawViaduct } from './landmarks/transport';
import { drawRockFace } from './rockFace';
import { getLineX, type RouteLayout } from './route';
import { drawBench, drawFingerpost, drawInformationBoard, drawWaymarkPost } from './signs';

interface Landmark {
  draw(context: ViewContext): Markup;
  /** The distance from the centre of the view. */
  offsetX: number;
  baseY: number;
  scale: number;
  /** Landmarks face the route, so they are mirrored on the left unless they carry lettering. */
  hasLettering?: boolean;
}

const STRAIGHT_BEND_DEG = 18;

const BESIDE_ROUTE = { offsetX: 350, baseY: 940, scale: 1.45 };
const MIDDLE_DISTANCE = { offsetX: 385, baseY: 765, scale: 1.05 };
const ON_CREST = { offsetX: 350, baseY: 732, scale: 1 };

const LANDMARKS: Record<LandmarkKind | 'railway', Landmark> = {
  bench: { ...BESIDE_ROUTE, draw: drawBench },
  informationBoard: { ...BESIDE_ROUTE, draw: drawInformationBoard },
  toposcope: { ...BESIDE_ROUTE, draw: drawToposcope },
  trigPoint: { ...BESIDE_ROUTE, scale: 1.8, draw: drawTrigPoint },
  waymarkPost: { ...BESIDE_ROUTE, offsetX: 270, scale: 1.7, draw: drawWaymarkPost },
  cafe: { ...MIDDLE_DISTANCE, draw: drawCafe },
  carPark: { ...MIDDLE_DISTANCE, baseY: 772, hasLettering: true, draw: drawCarPark },
  castle: { ...MIDDLE_DISTANCE, draw: drawCastle },
  church: { ...MIDDLE_DISTANCE, draw: drawChurch },
  farm: { ...MIDDLE_DISTANCE, draw: drawFarm },
  headframe: { ...MIDDLE_DISTANCE, offsetX: 350, draw: drawColliery },
  limeKiln: { ...MIDDLE_DISTANCE, draw: drawLimeKiln },
  obelisk: { ...MIDDLE_DISTANCE, offsetX: 310, draw: drawObelisk },
  station: { ...MIDDLE_DISTANCE, draw: drawStation },
  toilets: { ...MIDDLE_DISTANCE, draw: drawToilets },
  cathedral: { ...ON_CREST, draw: drawCathedral },
  railway: { ...ON_CREST, offsetX: 280, baseY: 712, draw: drawRailway },
  ramparts: { ...ON_CREST, offsetX: 400, baseY: 716, scale: 0.9, draw: drawRamparts },
  viaduct: { ...ON_CREST, offsetX: 420, draw: drawViaduct },
};

function createLandmarkSprite(context: ViewContext, landmark: Landmark, side: Side): Sprite {
  const { draw, offsetX, baseY, scale, hasLettering } = landmark;
  const isMirrored = side === 'left' && !hasLettering;
  return createSprite([getSideSign(side) * offsetX, baseY], scale, draw(context), isMirrored);
}

/** Stands the fingerpost between the branches, pointing along the route. */
function createFingerpostSprite(
  { scene }: ViewContext,
  layout: RouteLayout,
  branchSide: Side,
): Sprite {
  const pointsAhead = scene.bendDeg * -getSideSign(branchSide) < STRAIGHT_BEND_DEG;
  const baseY = 812;
  const clearance = (layout.halfWidthM + 0.45) * getUnitsPerMetre(baseY);
  const routeX = clamp(getLineX(layout.line, baseY), -200, 200);
  const x = routeX + getSideSign(branchSide) * clearance;
  return createSprite([x, baseY], 1, drawFingerpost(pointsAhead), branchSide === 'right');
}

export function createFeatureSprites(
  context: ViewContext,
  layout: RouteLayout,
  feature: ViewFeature,
): Sprite[] {
  if (!('side' in feature)) return createCrossingSprites(context, layout, feature.kind);

  switch (feature.kind) {
    case 'fork':
      return [createFingerpostSprite(context, layout, feature.side)];
    case 'quarry':
    case 'outcrop': {
      const face = drawRockFace(context, feature.colorHex, feature.structure);
      const [offsetX, baseY, scale] = feature.kind === 'quarry' ? [150, 780, 1] : [200, 800, 0.52];
      const x = getSideSign(feature.side) * offsetX;
      return [createSprite([x, baseY], scale, face, feature.side === 'left')];
    }
    // `createWaterSprites` places the objects that belong to water.
    case 'river':
    case 'canal':
      return [];
    default:
      return [createLandmarkSprite(context, LANDMARKS[feature.kind], feature.side)];
  }
}
