import { InstallError } from './InstallError';

function parseUrl(url: string, baseUrl: string): URL | null {
  try {
    return new URL(url, baseUrl);
  } catch {
    return null;
  }
}

/** Throws for another origin, so that a catalogue cannot send the phone to a third party. */
export function resolvePackageUrl(packageUrl: string, catalogueUrl: string): string {
  const { protocol, host } = new URL(catalogueUrl);
  const url = parseUrl(packageUrl, catalogueUrl);
  if (url?.protocol !== protocol || url.host !== host) {
    throw new InstallError(
      'crossOriginUrl',
      `packageUrl "${packageUrl}" is not on the catalogue's origin ${protocol}//${host}`,
    );
  }
  return url.href;
}
