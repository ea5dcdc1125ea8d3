import { stringify } from 'yaml';

import { DEFAULT_SELFIE_RADIUS_M } from '@/utils/walkPackage/contentSchemas';

import { SAMPLE_NOTICE } from '../content/region';
import { convertToLatLon, type Point } from '../geometry/plane';
import { drawCover, drawView } from '../pictures/view/drawView';
import type { WalkPlan } from '../walks/types';
import { createCsvFile, type SourceFile } from './sourceFile';

const COVER_FILE = 'cover.jpg';

export function createWalkFiles(plan: WalkPlan): SourceFile[] {
  const { walk, route, waypoints, selfieSpots, photos, cover } = plan;
  const waypointRows = waypoints.map(({ type, title, text, point, photoFile }) => ({
    type,
    title,
    text,
    ...convertToLatLon(point),
    photo: photoFile ?? '',
  }));
  const photoRows = photos.map(({ file, caption, point, bearingDeg, cameraBearingDeg }) => ({
    file,
    caption,
    ...convertToLatLon(point),
    bearingDeg: Math.round(bearingDeg),
    cameraBearingDeg: Math.round(cameraBearingDeg),
  }));
  const selfieRows = selfieSpots.map(({ organismName, organism, periodId, point }) => ({
    organismName,
    overlayFile: `${organism}.png`,
    periodId,
    ...convertToLatLon(point),
    radiusM: DEFAULT_SELFIE_RADIUS_M,
  }));

  const files: SourceFile[] = [
    { path: 'walk.yaml', content: formatWalkYaml(plan) },
    { path: 'route.gpx', content: formatGpx(route.points) },
    createCsvFile('waypoints.csv', waypointRows),
    createCsvFile('photos.csv', photoRows),
    ...(selfieRows.length > 0 ? [createCsvFile('selfie-spots.csv', selfieRows)] : []),
    { path: COVER_FILE, drawSvg: () => drawCover(cover) },
    ...photos.map(({ file, scene }) => ({
      path: `photos/${file}`,
      drawSvg: () => drawView(scene),
    })),
  ];
  return files.map((file) => ({ ...file, path: `walks/${walk.walkId}/${file.path}` }));
}

function formatWalkYaml({ walk, stages }: WalkPlan): string {
  const { title, region, difficulty, summary, diagramIds } = walk;
  return stringify({
    title,
    version: 1,
    region,
    difficulty,
    summary,
    notice: SAMPLE_NOTICE,
    cover: COVER_FILE,
    illustrationIds: diagramIds,
    stages:
      stages.length > 1
        ? stages.map((stage) => ({ title: stage.title, end: convertToLatLon(stage.end) }))
        : undefined,
  });
}

function formatGpx(points: Point[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Trilobite Way" xmlns="http://www.topografix.com/GPX/1/1">',
    '<trk><trkseg>',
    ...points.map(convertToLatLon).map(({ lat, lon }) => `<trkpt lat="${lat}" lon="${lon}"/>`),
    '</trkseg></trk>',
    '</gpx>',
    '',
  ].join('\n');
}
