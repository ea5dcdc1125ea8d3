import * as fc from 'fast-check';

import { FeatureSplitter } from '../formats/FeatureSplitter';

function splitText(text, chunkLength) {
  const features = [];
  const documents = [];
  const splitter = new FeatureSplitter({
    onCollectionStart: (json) => JSON.parse(json),
    onCollectionFeature: (json) => features.push(JSON.parse(json)),
    onDocument: (json) => documents.push(JSON.parse(json)),
  });
  for (let index = 0; index < text.length; index += chunkLength) {
    splitter.write(text.slice(index, index + chunkLength));
  }
  splitter.end();
  return { features, documents };
}

const awkwardText = fc.string({
  unit: fc.constantFrom('{', '}', '"', '\\', ',', '"features":[', 'é'),
});
const featureList = fc.array(fc.record({ properties: fc.record({ name: awkwardText }) }));
const chunkLengths = fc.integer({ min: 1, max: 40 });

test('a collection gives its features and its other members, wherever the chunks end', () => {
  fc.assert(
    fc.property(featureList, awkwardText, chunkLengths, (features, name, chunkLength) => {
      const collection = { name, crs: { name }, features, metadata: [{ name }, { name }] };

      expect(splitText(JSON.stringify(collection, null, 1), chunkLength)).toEqual({
        features,
        documents: [{ ...collection, features: [] }],
      });
    }),
    { seed: 1 },
  );
});

test('a sequence gives each feature as a document, wherever the chunks end', () => {
  fc.assert(
    fc.property(featureList, chunkLengths, (features, chunkLength) => {
      const text = features.map((feature) => `\x1e${JSON.stringify(feature)}\n`).join('');

      expect(splitText(text, chunkLength).documents).toEqual(features);
    }),
    { seed: 1 },
  );
});

test.each(['{"features":[{},', '[{}]', '{}}', 'text'])('%s is refused', (text) => {
  expect(() => splitText(text, 5)).toThrow(SyntaxError);
});
