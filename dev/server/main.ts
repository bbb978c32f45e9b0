import { DEV_SERVER_PORT } from './address';
import { startServer } from './startServer';

void startServer({ port: DEV_SERVER_PORT }).then(({ url }) => {
  console.log(`Fake shop registry and videos: ${url}`);
});
