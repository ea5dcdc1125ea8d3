import { format } from 'date-fns/format';
import { strToU8 } from 'fflate';

import type { FileStore } from '@/services/FileStore';
import type { LocationFix } from '@/utils/geodesy/types';

import type { Track } from './track';
import type { Session } from './types';

const EXPORT_DIRECTORY = 'exports';

const XML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

/** XML 1.0 cannot represent most control characters, even as entities. */
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\ufffd]/g;

function escapeXmlText(text: string): string {
  return text.replace(NON_XML_CHARACTERS, '').replace(/[&<>]/g, (symbol) => XML_ENTITIES[symbol]);
}

function formatTrackPoint({ lat, lon, altM, t }: LocationFix): string {
  const elevation = altM === null ? '' : `<ele>${altM.toFixed(1)}</ele>`;
  const attributes = `lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"`;
  return `      <trkpt ${attributes}>${elevation}<time>${t}</time></trkpt>`;
}

/** Returns a GPX 1.1 document with one `trkseg` for each segment of `track`. */
export function formatGpx({ walkTitle, startedAt }: Session, track: Track): string {
  const name = `<name>${escapeXmlText(walkTitle)}</name>`;
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Trilobite Way" xmlns="http://www.topografix.com/GPX/1/1">',
    `  <metadata>${name}<time>${startedAt}</time></metadata>`,
    '  <trk>',
    `    ${name}`,
    ...track.segments.map(({ points }) =>
      ['    <trkseg>', points.map(formatTrackPoint).join('\n'), '    </trkseg>'].join('\n'),
    ),
    '  </trk>',
    '</gpx>',
    '',
  ].join('\n');
}

/**
 * Writes the export and resolves with its path. The receiving app may read the file after the share
 * sheet has closed, so it stays until `removeGpxFiles` or the next export.
 */
export async function writeGpxFile(
  fileStore: FileStore,
  session: Session,
  track: Track,
): Promise<string> {
  await removeGpxFiles(fileStore);
  const startTime = format(session.startedAt, 'yyyy-MM-dd-HHmm');
  const path = `${EXPORT_DIRECTORY}/${session.walkId}-${startTime}.gpx`;
  const writer = await fileStore.openWriter(path);
  try {
    await writer.write(strToU8(formatGpx(session, track)));
  } finally {
    await writer.close();
  }
  return path;
}

export function removeGpxFiles(fileStore: FileStore): Promise<void> {
  return fileStore.remove(EXPORT_DIRECTORY);
}
