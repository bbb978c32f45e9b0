import { act, screen } from 'expo-router/testing-library';

import { DAY_MS } from '@/logic/time';

import { flushQueries, openShops } from '../support/openShops';
import { advanceTimers, press } from '../support/renderApp';

const NEAREST_SHOP = 'Sample Green Wheel';

function openWithMode(mode) {
  return openShops({ configure: ({ shopRegistry }) => (shopRegistry.mode = mode) });
}

function openWithCacheAge(ageMs, configure = (_services) => {}) {
  return openShops({
    hasCache: true,
    configure(services) {
      services.clock.advance(ageMs);
      configure(services);
    },
  });
}

describe('Shops with no cache', () => {
  it('shows the fetched shops and their date', async () => {
    await openShops();

    expect(screen.getByText(NEAREST_SHOP)).toBeVisible();
    expect(screen.getByText('Updated 11 Jan 2027')).toBeVisible();
  });

  it.each([
    ['serverError', 'Shop search needs a connection', /isn’t working right now/],
    ['malformed', 'No certified shops to show', /couldn’t be read/],
    ['oversized', 'No certified shops to show', /too large/],
    ['empty', 'No certified shops to show', /lists no shops/],
  ])('says why there are none in mode %s', async (mode, title, reason) => {
    await openWithMode(mode);

    expect(screen.getByText(title)).toBeVisible();
    expect(screen.getByText(reason)).toBeVisible();
  });

  it('times out after one 10 s request', async () => {
    const { services } = await openWithMode('timeout');
    expect(screen.getByText('Loading shops…')).toBeVisible();

    await advanceTimers(10_000);

    expect(screen.getByText('Shop search needs a connection')).toBeVisible();
    expect(services.shopRegistry.requestCount).toBe(1);
  });

  it('shows the shops after Retry', async () => {
    const { services } = await openWithMode('serverError');
    services.shopRegistry.mode = 'fixed';

    await press('Retry');
    await flushQueries();

    expect(screen.getByText(NEAREST_SHOP)).toBeVisible();
  });

  it('fetches the shops when the connection returns', async () => {
    const { services } = await openShops({ configure: ({ network }) => network.setOnline(false) });

    act(() => services.network.setOnline(true));
    await flushQueries();

    expect(screen.getByText(NEAREST_SHOP)).toBeVisible();
  });

  it('sends no request when no registry is configured', async () => {
    const { services } = await openShops({
      configure: ({ config }) => (config.shopRegistryUrl = null),
    });

    expect(screen.getByText(/isn’t connected to the shop registry/)).toBeVisible();
    expect(services.shopRegistry.requestCount).toBe(0);
  });

  it('offers a search in Maps, whose results it does not call certified', async () => {
    const { services } = await openWithMode('empty');

    await press('Search bike shops in Maps');

    expect(decodeURI(services.links.openedUrls[0])).toContain('自転車店');
    expect(screen.getByText(/may not be certified/)).toBeVisible();
  });

  it('links to the registry’s operator', async () => {
    const { services } = await openWithMode('empty');

    await press('Registry operator’s site');

    expect(services.links.openedWebPages).toEqual(['https://www.tmt.or.jp/']);
  });

  it('shows the shops even when they cannot be saved', async () => {
    await openShops({ configure: ({ keyValueStore }) => (keyValueStore.isFull = true) });

    expect(screen.getByText('Couldn’t save')).toBeVisible();
    expect(screen.getByText(NEAREST_SHOP, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('reads the storage again after a failed read', async () => {
    const { services } = await openShops({
      configure: ({ keyValueStore }) => (keyValueStore.isLocked = true),
    });
    expect(screen.getByText('Couldn’t open saved shops')).toBeVisible();
    services.keyValueStore.isLocked = false;

    await press('Retry');
    await flushQueries();

    expect(screen.getByText(NEAREST_SHOP)).toBeVisible();
  });
});

describe('Shops with a cache', () => {
  it('does not refresh a cache of exactly 7 days', async () => {
    const { services } = await openWithCacheAge(7 * DAY_MS);

    expect(services.shopRegistry.requestCount).toBe(0);
  });

  it('refreshes a cache older than 7 days', async () => {
    await openWithCacheAge(7 * DAY_MS + 1);

    expect(screen.getByText('Updated 18 Jan 2027')).toBeVisible();
  });

  it('refreshes a cache that is dated far in the future', async () => {
    await openWithCacheAge(-30 * DAY_MS);

    expect(screen.getByText('Updated 12 Dec 2026')).toBeVisible();
  });

  it('refreshes a cache that became stale while the app was in the background', async () => {
    const { services } = await openWithCacheAge(0);
    act(() => services.lifecycle.setForeground(false));
    services.clock.advance(8 * DAY_MS);

    act(() => services.lifecycle.setForeground(true));
    await flushQueries();

    expect(screen.getByText('Updated 19 Jan 2027')).toBeVisible();
  });

  it('shows a stale cache with its date when offline', async () => {
    await openWithCacheAge(30 * DAY_MS, ({ network }) => network.setOnline(false));

    expect(screen.getByText(NEAREST_SHOP)).toBeVisible();
    expect(screen.getByText('Offline. Saved 11 Jan 2027')).toBeVisible();
  });

  it.each(['timeout', 'serverError', 'malformed', 'empty'])(
    'shows a stale cache with its date in mode %s',
    async (mode) => {
      await openWithCacheAge(8 * DAY_MS, ({ shopRegistry }) => (shopRegistry.mode = mode));

      await advanceTimers(10_000);

      expect(screen.getByText(NEAREST_SHOP)).toBeVisible();
      expect(screen.getByText('Couldn’t update. Saved 11 Jan 2027')).toBeVisible();
    },
  );

  it('refreshes a fresh cache when the list is pulled', async () => {
    await openWithCacheAge(DAY_MS);
    await press('Show list');

    await act(screen.getByTestId('shop-list').props.refreshControl.props.onRefresh);
    await flushQueries();

    expect(screen.getByText('Updated 12 Jan 2027')).toBeVisible();
  });

  it('refreshes a fresh cache from the footer', async () => {
    await openWithCacheAge(DAY_MS);

    await press('Refresh shops');
    await flushQueries();

    expect(screen.getByText('Updated 12 Jan 2027')).toBeVisible();
  });
});
