import { createReadStream } from 'node:fs';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { FeatureSplitter } from './FeatureSplitter';

export interface GeoJsonHandlers {
  /** The `crs` member, if it precedes the features. */
  onCrs(crs: unknown): void;
  onFeature(feature: unknown): void;
}

const CHUNK_BYTES = 1 << 20;

function openStream(path: string): Readable {
  const file = createReadStream(path, { highWaterMark: CHUNK_BYTES });
  // The pipeline destroys its last stream with any error, so the reader of that stream sees it.
  return path.endsWith('.gz')
    ? pipeline(file, createGunzip({ chunkSize: CHUNK_BYTES }), () => {})
    : file;
}

/**
 * Streams a FeatureCollection or a sequence of features, optionally gzipped, holding one feature
 * in memory at a time. Rejects if the file is neither.
 */
export async function streamGeoJson(path: string, handlers: GeoJsonHandlers): Promise<void> {
  let documentCount = 0;
  const splitter = new FeatureSplitter({
    onCollectionStart: (json) => handlers.onCrs(JSON.parse(json).crs),
    onCollectionFeature: (json) => handlers.onFeature(JSON.parse(json)),
    onDocument: (json) => {
      documentCount++;
      const document = JSON.parse(json);
      if (document.type === 'Feature') {
        handlers.onFeature(document);
      } else if (document.features?.length !== 0) {
        throw new SyntaxError('it is not a FeatureCollection or a sequence of features');
      }
    },
  });

  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of openStream(path)) {
    splitter.write(decoder.decode(chunk, { stream: true }));
  }
  splitter.end();
  if (documentCount === 0) {
    throw new SyntaxError('it is empty');
  }
}
