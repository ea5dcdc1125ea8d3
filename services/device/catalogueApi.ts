import { create } from 'axios';

import type { CatalogueApi } from '@/services/CatalogueApi';

const TIMEOUT_MS = 10_000;

const client = create({
  timeout: TIMEOUT_MS,
  responseType: 'text',
  // The platform's HTTP cache would otherwise hide new versions, and hide being offline.
  headers: { 'Cache-Control': 'no-cache' },
  validateStatus: (status) => status === 200,
  // React Native stores and sends cookies unless this is false, and a cookie is an identifier.
  withCredentials: false,
});

export function createCatalogueApi(catalogueUrl: string): CatalogueApi {
  return {
    catalogueUrl,
    fetchCatalogueText: async () => (await client.get<string>(catalogueUrl)).data,
  };
}
