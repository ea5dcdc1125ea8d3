import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

function readIosSource(path) {
  const packageDirectory = dirname(require.resolve('@maplibre/maplibre-react-native/package.json'));
  return readFileSync(join(packageDirectory, 'ios', path), 'utf8');
}

it('creates the iOS map view with a local style, so that it requests no demo style', () => {
  const initialisers = readIosSource('components/map-view/MLRNMapView.m').match(
    /\[super initWithFrame.*\]/g,
  );

  expect(initialisers).toEqual(['[super initWithFrame:frame styleURL:emptyStyleURL]']);
});

it('gives the iOS map view a file URL even when the style could not be written', () => {
  const [, methodBody] = readIosSource('utils/MLRNUtils.m').split(
    '+ (NSURL *)styleURLFromStyleJSON:',
  );

  expect(methodBody.match(/return .*;/g)).toEqual(['return styleJsonTempURL;']);
});

it('guards the iOS log event against a nil message', () => {
  expect(readIosSource('modules/logging/MLRNLogModule.mm')).toContain('message ?: @""');
});
