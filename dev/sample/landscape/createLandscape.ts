import { REGION_SIZE } from '../geometry/plane';
import { createRaster } from '../geometry/raster';
import { createGeology, type Geology } from './geology';
import { createLandCover, type LandCover } from './landCover';
import { createTerrain, type Terrain } from './terrain';

export interface Landscape extends Terrain {
  geology: Geology;
  landCover: LandCover;
}

const CELL_SIZE_M = 60;

/** The rocks shape the terrain, and the terrain decides the land cover. */
export function createLandscape(): Landscape {
  const geology = createGeology(createRaster(REGION_SIZE, CELL_SIZE_M));
  const terrain = createTerrain(geology);
  return { ...terrain, geology, landCover: createLandCover(terrain) };
}
