/** Exports both production bundles and fails if one contains development code. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const DEVELOPMENT_SOURCE = /^\/(dev|e2e)\/|^\/(app|src)\/.*\.test\.tsx?$/;

execFileSync('npx', ['expo', 'export', '-p', 'ios', '-p', 'android', '--source-maps'], {
  stdio: ['ignore', 'ignore', 'inherit'],
});

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join('dist/_expo/static/js', platform);
  const sources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((json) => (JSON.parse(json) as { sources: string[] }).sources);

  // Proves that the source paths have the form that DEVELOPMENT_SOURCE expects.
  assert.ok(sources.includes('/src/billing/StoreBilling.ts'), `${platform} lacks StoreBilling.`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/.`);
}
