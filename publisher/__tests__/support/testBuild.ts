import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { VectorTile } from '@mapbox/vector-tile';
import { unzipSync } from 'fflate';
import { PbfReader } from 'pbf';

import { DATA_FILES } from '@/utils/walkPackage/packageLayout';
import { packageDataSchema } from '@/utils/walkPackage/packageSchema';

import { buildCatalogue } from '../../buildCatalogue';
import { formatIssue } from '../../formatReport';
import { createTemporaryDirectory } from './testSource';

export async function runBuild(sourceDirectory, options = {}) {
  const outputDirectory = options.outputDirectory ?? createTemporaryDirectory();
  const report = await buildCatalogue({ sourceDirectory, ...options, outputDirectory });
  return {
    outputDirectory,
    statuses: Object.fromEntries(report.walks.map(({ entry, status }) => [entry.walkId, status])),
    errors: report.errors.map(formatIssue),
    warnings: report.warnings.map(formatIssue),
  };
}

export function readCatalogue(outputDirectory) {
  return JSON.parse(readFileSync(join(outputDirectory, 'catalogue.json'), 'utf8'));
}

/** Returns the content of each file as base64, which Jest compares far faster than bytes. */
export function readDirectory(directory) {
  return Object.fromEntries(
    readdirSync(directory).map((name) => [name, readFileSync(join(directory, name), 'base64')]),
  );
}

export function readPackage(outputDirectory, archiveName = 'ridge-v1.zip') {
  const entries = unzipSync(readFileSync(join(outputDirectory, archiveName)));
  const data = Object.entries(DATA_FILES).map(([key, name]) => [
    key,
    JSON.parse(Buffer.from(entries[name]).toString()),
  ]);
  return { entries, ...packageDataSchema.parse(Object.fromEntries(data)) };
}

/** Returns the properties of the features of one layer, in all vector tiles of one zoom. */
export function listTileProperties(entries, zoom, layerName) {
  return Object.entries(entries)
    .filter(([name]) => name.startsWith(`tiles/vector/${zoom}/`))
    .map(([, bytes]) => new VectorTile(new PbfReader(bytes)).layers[layerName])
    .filter(Boolean)
    .flatMap((layer) =>
      Array.from({ length: layer.length }, (_, index) => ({ ...layer.feature(index).properties })),
    );
}
