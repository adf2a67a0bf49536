/** Copies Skia's WebAssembly build to where the dev server offers it to the browser. */
const { cpSync } = require('node:fs');
const path = require('node:path');

for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
  const sourcePath = require.resolve(`canvaskit-wasm/bin/full/${fileName}`);
  cpSync(sourcePath, path.join(__dirname, 'public', fileName));
}
