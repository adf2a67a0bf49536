import { formatDay } from './formatText';

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 0, 11, 0, 30) }));

test.each([
  [new Date(2027, 0, 11, 0, 1), 'Today'],
  [new Date(2027, 0, 10, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 8, 12), 'Fri 8 Jan'],
  [new Date(2026, 11, 30, 12), '30 Dec 2026'],
])('%s is shown as %s', (date, expectedText) => {
  expect(formatDay(date.toISOString())).toBe(expectedText);
});
