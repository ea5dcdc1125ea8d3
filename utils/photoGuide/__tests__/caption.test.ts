import { splitCaption } from '../caption';

test.each([
  ['Bear left. Head north. Keep on.', 'Bear left', 'Head north. Keep on.'],
  ['Bear left.', 'Bear left', ''],
  ['Mind the drop! It is steep.', 'Mind the drop!', 'It is steep.'],
  ['Climb for 1.5 km. Then rest.', 'Climb for 1.5 km', 'Then rest.'],
  ['Pass St. Ann’s Well. Turn right.', 'Pass St. Ann’s Well', 'Turn right.'],
  ['Walk approx. ten paces', 'Walk approx. ten paces', ''],
  ['', '', ''],
])('splits %j', (caption, heading, body) => {
  expect(splitCaption(caption)).toEqual({ heading, body });
});
