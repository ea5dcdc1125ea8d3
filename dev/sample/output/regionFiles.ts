import { stringify } from 'yaml';

import { ANCIENT_SCENE_TITLES } from '../content/ancientScenes';
import { DIAGRAMS } from '../content/diagrams';
import { REPORT_EMAIL, SAMPLE_CREDITS } from '../content/region';
import { describeRockAge, ROCK_UNIT_IDS, ROCK_UNITS } from '../content/rockUnits';
import { WALKS } from '../content/walks/allWalks';
import type { World } from '../createWorld';
import { traceRockUnit } from '../landscape/geology';
import { drawAncientScene } from '../pictures/ancient/drawAncientScene';
import { drawOverlay } from '../pictures/organisms/drawOverlay';
import { drawCrossSection } from '../pictures/section/drawCrossSection';
import { hashText } from '../random';
import { createBasemap } from './basemap';
import { createCrossSection } from './crossSections';
import {
  createLineFeature,
  createPointFeature,
  createPolygonFeature,
  formatFeatureCollection,
} from './geoJson';
import { encodeGeoTiff } from './geoTiff';
import { createCsvFile, type SourceFile } from './sourceFile';

/** The files that all walks share. */
export function createRegionFiles(world: World): SourceFile[] {
  const geologyFeatures = ROCK_UNIT_IDS.flatMap((rockUnitId) =>
    traceRockUnit(world.geology, rockUnitId).map((polygon) =>
      createPolygonFeature(polygon, { rockUnitId }),
    ),
  );
  const historyFeatures = world.history.map(({ points, kind, name, periodText, text }) =>
    points.length === 1
      ? createPointFeature(points[0], { kind, name, periodText, text })
      : createLineFeature(points, { kind, name, periodText, text }),
  );
  const organisms = new Set(
    WALKS.flatMap(({ selfieSpots }) => selfieSpots.map(({ organism }) => organism)),
  );
  return [
    {
      path: 'region.yaml',
      content: stringify({ reportEmail: REPORT_EMAIL, credits: SAMPLE_CREDITS }),
    },
    { path: 'terrain.tif', content: encodeGeoTiff(world.heights) },
    { path: 'basemap.geojson', content: formatFeatureCollection(createBasemap(world)) },
    { path: 'geology.geojson', content: formatFeatureCollection(geologyFeatures) },
    { path: 'history.geojson', content: formatFeatureCollection(historyFeatures) },
    createRockUnitsFile(),
    ...createIllustrationFiles(),
    ...[...organisms].map((organism) => ({
      path: `overlays/${organism}.png`,
      drawSvg: () => drawOverlay(organism),
    })),
  ];
}

function createRockUnitsFile(): SourceFile {
  const rows = ROCK_UNIT_IDS.map((id) => {
    const { name, lithology, ageRangeMa, environment, fauna, flora, colorHex } = ROCK_UNITS[id];
    const [ageBaseMa, ageTopMa] = ageRangeMa;
    const illustrationIds = `${id}-scene`;
    return {
      id,
      name,
      lithology,
      ageTopMa,
      ageBaseMa,
      environment,
      fauna,
      flora,
      colorHex,
      illustrationIds,
    };
  });
  return createCsvFile('rock-units.csv', rows);
}

function createIllustrationFiles(): SourceFile[] {
  const scenes = ROCK_UNIT_IDS.map((rockUnitId) => {
    const { name, scene } = ROCK_UNITS[rockUnitId];
    return {
      id: `${rockUnitId}-scene`,
      file: `${rockUnitId}-scene.jpg`,
      title: ANCIENT_SCENE_TITLES[scene],
      caption: `How this place may have looked ${describeRockAge(rockUnitId).ageText} ago, as the ${name} formed.`,
      drawSvg: () => drawAncientScene(scene, hashText(rockUnitId)),
    };
  });
  const diagrams = Object.entries(DIAGRAMS).map(([id, diagram]) => ({
    id,
    file: `${id}.png`,
    title: diagram.title,
    caption: diagram.caption,
    drawSvg: () => drawCrossSection(createCrossSection(diagram)),
  }));
  const illustrations = [...scenes, ...diagrams];
  return [
    createCsvFile(
      'illustrations.csv',
      illustrations.map(({ id, file, title, caption }) => ({ id, file, title, caption })),
    ),
    ...illustrations.map(({ file, drawSvg }) => ({ path: `illustrations/${file}`, drawSvg })),
  ];
}
