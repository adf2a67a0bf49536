import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

const DEV_DIRECTORY = path.resolve(__dirname, '../../dev');

/**
 * Exports the dev entry for the browser, serves it on loopback until this process ends, and
 * returns its URL. Set PREVIEW_URL to use a running `npm run dev` instead.
 */
export async function startPreview(): Promise<string> {
  if (process.env.PREVIEW_URL) return process.env.PREVIEW_URL;
  const env = { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1' } as const;
  execFileSync('node', ['copyCanvasKit.js'], { cwd: DEV_DIRECTORY });
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: DEV_DIRECTORY,
    env,
  });
  const server = createServer(sirv(path.join(DEV_DIRECTORY, 'dist'), { single: true }));
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
