/** `npm run --silent analyze -- SUITE FILE.wav...`: prints one line of JSON per file. */
import { analyzeCheck } from './analyzeCheck';
import { analyzeLive } from './analyzeLive';
import { analyzeTuner } from './analyzeTuner';
import { readRecording, type Recording } from './recording';

const SUITES = new Map<string, (recording: Recording) => object>([
  ['check', analyzeCheck],
  ['live', analyzeLive],
  ['tuner', analyzeTuner],
]);

const [suiteName = '', ...filePaths] = process.argv.slice(2);
const analyze = SUITES.get(suiteName);
if (!analyze || filePaths.length === 0) {
  console.error(`usage: npm run --silent analyze -- ${[...SUITES.keys()].join('|')} FILE.wav...`);
  process.exit(2);
}

for (const file of filePaths) {
  try {
    console.log(JSON.stringify({ file, ...analyze(readRecording(file)) }));
  } catch (error) {
    console.error(`${file}: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}
