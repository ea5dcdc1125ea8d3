import { packWalk } from '@/test/fixtures/packWalk';
import type { CatalogueEntry } from '@/utils/walkPackage/catalogueSchema';
import { CATALOGUE_FILE } from '@/utils/walkPackage/packageLayout';
import type { PackageData } from '@/utils/walkPackage/packageSchema';

export interface HostResponse {
  status: number;
  body: Uint8Array | string;
  /** After this share of the body, the connection is cut or goes silent. */
  interruption?: { kind: 'cut' | 'stall'; atRatio: number };
}

/** What a static host serves. `memoryNetwork` and `loopbackNetwork` deliver it. */
export interface TestHost {
  entries: CatalogueEntry[];
  archives: Map<string, Uint8Array>;
  /** Replaces parts of the response for a file name, such as `catalogue.json` or a `packageUrl`. */
  overrides: Map<string, Partial<HostResponse>>;
  requestedUrls: string[];
  /** Lists the walk, in place of any other version of it. */
  publishWalk(data: PackageData): CatalogueEntry;
  respond(url: string): HostResponse & { body: Uint8Array };
}

export function createTestHost(): TestHost {
  const host: TestHost = {
    entries: [],
    archives: new Map(),
    overrides: new Map(),
    requestedUrls: [],
    publishWalk(data) {
      const { entry, archive } = packWalk(data);
      host.entries = [...host.entries.filter(({ walkId }) => walkId !== entry.walkId), entry];
      host.archives.set(entry.packageUrl, archive);
      return entry;
    },
    respond(url) {
      host.requestedUrls.push(url);
      const fileName = url.slice(url.lastIndexOf('/') + 1);
      const body =
        fileName === CATALOGUE_FILE ? JSON.stringify(host.entries) : host.archives.get(fileName);
      const response = {
        status: body ? 200 : 404,
        body: body ?? '',
        ...host.overrides.get(fileName),
      };
      return { ...response, body: Buffer.from(response.body) };
    },
  };
  return host;
}

export function getDeliveredBytes({ body, interruption }: ReturnType<TestHost['respond']>) {
  return body.subarray(0, Math.floor(body.length * (interruption?.atRatio ?? 1)));
}
