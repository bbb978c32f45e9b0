import { advanceTimers, renderApp } from './renderApp';

/** Lets react-query deliver its notifications, each of which waits for a timer. */
export async function flushQueries() {
  await advanceTimers(1);
  await advanceTimers(1);
}

/**
 * Opens Shops. With `hasCache`, the fixed list was saved at the fake clock's start time.
 * `configure(services)` runs after that, and `requestCount` starts from zero.
 */
export async function openShops({ hasCache = false, configure = (_services) => {} } = {}) {
  const app = await renderApp({
    url: '/shops',
    async prepare({ services, stores }) {
      if (hasCache) await stores.shops.refresh();
      services.shopRegistry.requestCount = 0;
      configure(services);
      await stores.locationAccess.refresh();
    },
  });
  await flushQueries();
  return app;
}
