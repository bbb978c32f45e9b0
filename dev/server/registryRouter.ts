import { Router } from 'express';

import { createReplyBody, REGISTRY_MODES } from '../registry/replies';

const TRICKLE_INTERVAL_MS = 1000;

/** Serves `GET /registry/shops?mode=MODE`. The default mode is `fixed`. */
export function createRegistryRouter(): Router {
  return Router().get('/registry/shops', (request, response) => {
    const mode = REGISTRY_MODES.find((name) => name === (request.query.mode ?? 'fixed'));
    response.set('Cache-Control', 'no-store');

    if (!mode) {
      response.status(400).json({ error: `mode must be one of ${REGISTRY_MODES.join(', ')}` });
    } else if (mode === 'serverError') {
      response.sendStatus(500);
    } else if (mode === 'timeout') {
      // The connection is never idle, so only a limit on the total duration ends the request.
      response.type('json').write('[');
      const timer = setInterval(() => response.write(' '), TRICKLE_INTERVAL_MS);
      response.on('close', () => clearInterval(timer));
    } else {
      response.type('json').send(createReplyBody(mode));
    }
  });
}
