import { createRandom, type Random } from '../../random';
import { createDocument, type Markup, placeMarkup } from '../svg/elements';
import type { AncientEnvironment } from '../types';
import { drawDesertDunes, drawFlashFloodFans, drawSaltLake } from './desertScenes';
import { SCENE_HEIGHT, SCENE_WIDTH } from './layout';
import {
  drawCambrianSea,
  drawCambrianShore,
  drawGraptoliteSea,
  drawJurassicSea,
  drawMuddyShelf,
  drawRhaetianSea,
  drawSilurianReef,
  drawSilurianSea,
  drawSilurianShore,
  drawStagnantSea,
} from './marineScenes';
import {
  drawBraidedRiver,
  drawCarboniferousRiverPlain,
  drawCoalSwamp,
  drawCoastalMudflat,
  drawDevonianRiver,
  drawDrainedFloodplain,
  drawIceAgeRiver,
  drawTriassicRiverPlain,
} from './riverScenes';
import { drawSeaFloorLava, drawVolcanicArc } from './volcanicScenes';

const DRAW_SCENE: Record<AncientEnvironment, (random: Random) => Markup> = {
  volcanicArc: drawVolcanicArc,
  seaFloorLava: drawSeaFloorLava,
  cambrianShore: drawCambrianShore,
  cambrianSea: drawCambrianSea,
  stagnantSea: drawStagnantSea,
  graptoliteSea: drawGraptoliteSea,
  silurianShore: drawSilurianShore,
  silurianSea: drawSilurianSea,
  silurianReef: drawSilurianReef,
  muddyShelf: drawMuddyShelf,
  coastalMudflat: drawCoastalMudflat,
  devonianRiver: drawDevonianRiver,
  coalSwamp: drawCoalSwamp,
  drainedFloodplain: drawDrainedFloodplain,
  carboniferousRiverPlain: drawCarboniferousRiverPlain,
  flashFloodFans: drawFlashFloodFans,
  desertDunes: drawDesertDunes,
  braidedRiver: drawBraidedRiver,
  triassicRiverPlain: drawTriassicRiverPlain,
  saltLake: drawSaltLake,
  rhaetianSea: drawRhaetianSea,
  jurassicSea: drawJurassicSea,
  iceAgeRiver: drawIceAgeRiver,
};

/** Draws the environment in which a rock formed. `seed` varies the arrangement. */
export function drawAncientScene(environment: AncientEnvironment, seed: number): string {
  const random = createRandom(`${environment}:${seed}`);
  const isMirrored = random.getBoolean(0.5);
  return createDocument(
    [0, 0, SCENE_WIDTH, SCENE_HEIGHT],
    SCENE_WIDTH,
    placeMarkup(
      { at: [isMirrored ? SCENE_WIDTH : 0, 0], isMirrored },
      DRAW_SCENE[environment](random),
    ),
  );
}
