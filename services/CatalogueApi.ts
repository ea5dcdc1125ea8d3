export interface CatalogueApi {
  /** The absolute URL of `catalogue.json`. */
  readonly catalogueUrl: string;
  /** Resolves with the response body. Rejects after 10 s, and on any status other than 200. */
  fetchCatalogueText(): Promise<string>;
}
