import { createReadStream } from 'node:fs';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { JSONParser } from '@streamparser/json';

/** Starts each record of a GeoJSON text sequence (RFC 8142). It cannot occur inside JSON. */
const RECORD_SEPARATOR = '\x1e';

export interface GeoJsonHandlers {
  /** The `crs` member, which precedes the features. */
  onCrs(crs: unknown): void;
  onFeature(feature: unknown): void;
}

function openStream(path: string): Readable {
  const file = createReadStream(path);
  // The pipeline destroys its last stream with any error, so the reader of that stream sees it.
  return path.endsWith('.gz') ? pipeline(file, createGunzip(), () => {}) : file;
}

/**
 * Streams a FeatureCollection or a sequence of features, optionally gzipped, holding one feature
 * in memory at a time. Rejects if the file is neither.
 */
export async function streamGeoJson(path: string, handlers: GeoJsonHandlers): Promise<void> {
  const parser = new JSONParser({ paths: ['$', '$.crs', '$.features.*'], separator: '' });
  let isInsideDocument = true;
  parser.onValue = ({ value, key, parent, stack }) => {
    isInsideDocument = stack.length > 0;
    if (key === 'crs') {
      handlers.onCrs(value);
    } else if (Array.isArray(parent)) {
      handlers.onFeature(parent.pop());
    } else {
      const type = (value as { type?: unknown } | null)?.type;
      if (type === 'Feature') {
        handlers.onFeature(value);
      } else if (type !== 'FeatureCollection') {
        throw new Error('it has no FeatureCollection or Feature');
      }
    }
  };

  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of openStream(path)) {
    parser.write(decoder.decode(chunk, { stream: true }).replaceAll(RECORD_SEPARATOR, ''));
  }
  if (isInsideDocument) {
    throw new Error('it is empty or truncated');
  }
  parser.end();
}
