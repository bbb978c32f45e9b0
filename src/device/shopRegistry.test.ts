/** @jest-environment node */
import axios from 'axios';

import { SAMPLE_SHOPS } from '../../dev/registry/sampleShops';
import { startServer } from '../../dev/server/startServer';
import { createDeviceShopRegistry } from './shopRegistry';

let server;

function fetchShops(mode) {
  const shopRegistryUrl = `${server.url}/registry/shops?mode=${mode}`;
  return createDeviceShopRegistry({ shopRegistryUrl }).fetchShops();
}

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('registry client against the fake registry server', () => {
  it('returns the fixed list', async () => {
    expect(await fetchShops('fixed')).toEqual(SAMPLE_SHOPS);
  });

  it('returns 15,000 shops across Japan', async () => {
    expect(await fetchShops('nationwide')).toHaveLength(15_000);
  });

  it('skips one malformed record and keeps the rest', async () => {
    expect(await fetchShops('badRecord')).toEqual(SAMPLE_SHOPS);
  });

  it.each(['empty', 'malformed', 'oversized', 'serverError'])('rejects mode %s', async (mode) => {
    await expect(fetchShops(mode)).rejects.toMatchObject({ failure: mode });
  });

  it('aborts a reply that is still arriving after 10 s', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const handleFailure = jest.fn();
    const request = fetchShops('timeout').catch(handleFailure);

    await jest.advanceTimersByTimeAsync(9999);
    expect(handleFailure).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    await request;

    expect(handleFailure).toHaveBeenCalledWith(expect.objectContaining({ failure: 'timeout' }));
  });

  it('rejects when the server is down', async () => {
    const stoppedServer = await startServer();
    await stoppedServer.close();
    const registry = createDeviceShopRegistry({ shopRegistryUrl: stoppedServer.url });

    await expect(registry.fetchShops()).rejects.toMatchObject({ failure: 'unreachable' });
  });

  it('requests the configured URL with no parameter or body', async () => {
    const get = jest.spyOn(axios, 'get');

    await fetchShops('fixed');

    const { config } = await get.mock.results[0].value;
    expect([axios.getUri(config), config.data]).toEqual([
      `${server.url}/registry/shops?mode=fixed`,
      undefined,
    ]);
  });
});
