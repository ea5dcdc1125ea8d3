import { createTestWalk } from '@/test/fixtures/testWalk';
import { createPoint } from '@/test/support/trackFixtures';

import { createDraft } from '../draft';
import { countCharacters, validateDraft } from '../validation';

const VALID_DRAFT = {
  ...createDraft(createTestWalk(), { fix: createPoint(100), status: 'good' }),
  category: 'blocked',
  text: 'A fallen oak',
};

it.each(['🌳', '👍🏽', '👨‍👩‍👧', '🇬🇧', '⚠️', 'e\u0301'])('counts %s as one character', (text) => {
  expect(countCharacters(text)).toBe(1);
});

it.each([
  ['9 characters', 'x'.repeat(9), ['textTooShort']],
  ['9 characters and white space', `  ${'x'.repeat(9)}\n`, ['textTooShort']],
  ['5 emoji', '🌳'.repeat(5), ['textTooShort']],
  ['10 characters', 'x'.repeat(10), []],
  ['1,000 emoji', '🌳'.repeat(1000), []],
  ['1,001 characters', 'x'.repeat(1001), ['textTooLong']],
])('validates a text of %s', (_, text, expected) => {
  expect(validateDraft({ ...VALID_DRAFT, text })).toEqual(expected);
});

it('requires a category', () => {
  expect(validateDraft({ ...VALID_DRAFT, category: null })).toEqual(['noCategory']);
});

it.each([
  ['no fix', { fix: null, status: 'noFix' }],
  ['a stale fix', { fix: createPoint(100), status: 'stale' }],
  ['a poor fix', { fix: createPoint(100), status: 'poor' }],
  ['a fix away from the walk', { fix: createPoint(40_000), status: 'good' }],
])('requires a location on the map after %s', (_, position) => {
  expect(validateDraft(createDraft(createTestWalk(), position))).toContain('noLocation');
});
