import { createDocument } from '../svg/elements';
import type { ViewScene } from '../types';
import { createViewContext, VIEW_HEIGHT } from './context';
import { drawCrossedWater } from './crossings';
import { createFeatureSprites } from './features';
import { drawGround, drawGroundCover } from './groundCover';
import { createRouteLayout, drawRoute } from './route';
import { createSettingSprites } from './settings';
import { drawSky } from './sky';
import { drawSkyline } from './skyline';
import { createVergeSprites } from './verges';
import { createWaterSprites, drawWaters } from './water';
import { drawCanopy, drawDappledLight, drawWoodBackdrop } from './woodland';

/** Twice a phone's width in points. Rasterising the views is most of the generator's time. */
const VIEW_SIZE_PX = 800;
const COVER_WIDTH_PX = 1600;

function drawScene(scene: ViewScene, aspectRatio: number, widthPx: number): string {
  const width = VIEW_HEIGHT * aspectRatio;
  const context = createViewContext(scene, width / 2);
  const layout = createRouteLayout(context);
  const isWood = scene.setting === 'wood';
  const sprites = [
    ...createSettingSprites(context, layout),
    ...createVergeSprites(context, layout),
    ...createWaterSprites(context),
    ...scene.features.flatMap((feature) => createFeatureSprites(context, layout, feature)),
  ].sort((first, second) => first.baseY - second.baseY);

  return createDocument([-width / 2, 0, width, VIEW_HEIGHT], widthPx, [
    isWood ? drawWoodBackdrop(context) : [drawSky(context), drawSkyline(context)],
    drawGround(context),
    drawRoute(context, layout),
    isWood ? drawDappledLight(context) : '',
    drawGroundCover(context, layout),
    drawCrossedWater(context),
    drawWaters(context),
    sprites.map(({ markup }) => markup),
    isWood ? drawCanopy(context) : '',
  ]);
}

/** Draws the view along the route as a square SVG document. */
export function drawView(scene: ViewScene): string {
  return drawScene(scene, 1, VIEW_SIZE_PX);
}

/** Draws the view along the route as a 1600 x 1000 SVG document. */
export function drawCover(scene: ViewScene): string {
  return drawScene(scene, 1.6, COVER_WIDTH_PX);
}
