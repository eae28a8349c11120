import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { startListening } from '@waypurse/server/src/http/listen';
import express, { Router } from 'express';

import { DEV_DIRECTORY, runExpo } from '../expo';
import { HOST } from './settings';

const BUILD_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

/** Exports the optimised browser bundle. It contains no API URL, so it works with any server. */
export function buildPreview(): Promise<void> {
  return runExpo({ projectDirectory: DEV_DIRECTORY, args: ['export', '--platform', 'web'] });
}

/** Serves the output of `buildPreview` as a single-page app that calls `apiUrl`. */
export function createPreviewRouter(apiUrl: string): Router {
  const router = Router();
  // The names of exported files contain a hash of their content.
  router.use(express.static(BUILD_DIRECTORY, { index: false, immutable: true, maxAge: '1y' }));
  router.use(['/_expo', '/assets'], (_request, response) => response.sendStatus(404));
  router.get('/{*route}', async (_request, response) => {
    const page = await readFile(path.join(BUILD_DIRECTORY, 'index.html'), 'utf8');
    response.send(page.replace('</head>', `<meta name="api-url" content="${apiUrl}"></head>`));
  });
  return router;
}

export async function startPreview(port: number, apiUrl: string): Promise<void> {
  await buildPreview();
  await startListening(express().use(createPreviewRouter(apiUrl)), { host: HOST, port });
}
