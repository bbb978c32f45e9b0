import { after, before } from 'node:test';

import { startPreviewSession } from '../../dev/browser/previewSession';

/** Starts Chromium for the enclosing suite. Returns a function that opens a fresh install. */
export function setUpPreview() {
  let session;
  before(async () => {
    session = await startPreviewSession();
  });
  after(() => session.close());

  return async function openPage(testContext, language) {
    const app = await session.openPage(language);
    testContext.after(app.close);
    return app;
  };
}
