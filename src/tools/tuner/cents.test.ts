import { formatIntonation } from './cents';

test.each([
  [-13.2, '13 cents flat'],
  [-5.4, 'In tune'],
  [0, 'In tune'],
  [5.6, '6 cents sharp'],
])('%d cents reads "%s"', (cents, expected) => {
  expect(formatIntonation(cents)).toBe(expected);
});
