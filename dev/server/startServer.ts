import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express from 'express';

import { DEV_SERVER_HOST } from './address';
import { createInsuranceRouter } from './insuranceRouter';
import { createRegistryRouter } from './registryRouter';

export type DevServer = { url: string; close(): Promise<void> };

type Options = {
  /** Defaults to a free port. */
  port?: number;
  /** A web export to serve as a single-page app. */
  previewDirectory?: string;
};

/** Serves the fake registry, the videos and the sample insurance page on loopback. */
export async function startServer({
  port = 0,
  previewDirectory,
}: Options = {}): Promise<DevServer> {
  const app = express();
  app.use((_request, response, next) => {
    // Metro serves the preview from another origin.
    response.set('Access-Control-Allow-Origin', '*');
    next();
  });
  app.use(createRegistryRouter(), createInsuranceRouter());
  if (previewDirectory) {
    app.use(express.static(previewDirectory));
    app.use((_request, response) => response.sendFile('index.html', { root: previewDirectory }));
  }

  const server = app.listen(port, DEV_SERVER_HOST);
  await once(server, 'listening');
  return {
    url: `http://${DEV_SERVER_HOST}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
