import { nameSchema } from './nameSchema';

test('stray spaces of any script are removed', () => {
  expect(nameSchema.parse('\u3000The \t Cellar\n')).toBe('The Cellar');
});

test.each(['', '   ', '\u200b'])('the blank name %j is refused', (name) => {
  expect(nameSchema.safeParse(name).error.issues[0].message).toBe('Enter a name.');
});

test('61 characters are refused with the limit', () => {
  expect(nameSchema.safeParse('a'.repeat(61)).error.issues[0].message).toContain('60 characters');
});

test('an emoji counts as one character', () => {
  expect(nameSchema.safeParse('🎸'.repeat(60)).success).toBe(true);
});
