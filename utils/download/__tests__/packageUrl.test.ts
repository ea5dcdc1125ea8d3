import { resolvePackageUrl } from '@/utils/download/packageUrl';

const CATALOGUE_URL = 'https://walks.example/app/catalogue.json';

test.each([
  ['walk-v1.zip', 'https://walks.example/app/walk-v1.zip'],
  ['/files/walk-v1.zip', 'https://walks.example/files/walk-v1.zip'],
  ['https://WALKS.example:443/walk-v1.zip', 'https://walks.example/walk-v1.zip'],
])('%s resolves to %s', (packageUrl, expectedUrl) => {
  expect(resolvePackageUrl(packageUrl, CATALOGUE_URL)).toBe(expectedUrl);
});

test.each([
  'https://other.example/walk.zip',
  '//other.example/walk.zip',
  'http://walks.example/walk.zip',
  'https://walks.example:8443/walk.zip',
  'https://walks.example@other.example/walk.zip',
  'file:///walk.zip',
  'https://',
])('%s is refused', (packageUrl) => {
  expect(() => resolvePackageUrl(packageUrl, CATALOGUE_URL)).toThrow(
    "not on the catalogue's origin",
  );
});
