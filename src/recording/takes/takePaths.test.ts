import { createFileName } from './takePaths';

test.each([
  ['The Cellar, second set', 'The Cellar, second set.wav'],
  ['下北沢 ライブ 🎸', '下北沢 ライブ 🎸.wav'],
  ['AC/DC: 100% live?', 'AC DC 100 live.wav'],
  ['../../secret', 'secret.wav'],
  ['show\u202eexe', 'show exe.wav'],
  ['???', 'Take.wav'],
  ['Aux', 'Take Aux.wav'],
])('the title %j gives the file name %j', (title, expectedName) => {
  expect(createFileName(title)).toBe(expectedName);
});
