import { act, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import { SAMPLE_SHOPS } from '../../dev/registry/sampleShops';
import { openShops } from '../support/openShops';
import { advanceTimers, flushPromises, press } from '../support/renderApp';

function getMapCenter() {
  return screen.getByTestId('shop-map').props.center;
}

async function returnFromBackground({ lifecycle }) {
  act(() => lifecycle.setForeground(false));
  act(() => lifecycle.setForeground(true));
  await flushPromises();
}

function openWithOneShop(changes) {
  return openShops({
    configure({ shopRegistry }) {
      shopRegistry.fetchShops = async () => [{ ...SAMPLE_SHOPS[0], ...changes }];
    },
  });
}

describe('shop map', () => {
  it('is centred on the rider', async () => {
    await openShops();

    expect(getMapCenter()).toMatchObject({ lat: 35.6464, lon: 139.6532 });
  });

  it('opens a pin’s card with its address, hours, phone and distance', async () => {
    await openShops();

    await press('Pin: Sample Pedal Works');

    for (const text of ['4-1-9 Sample-cho, Setagaya', '10:00–20:00', '03-0000-0003', '720 m']) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  it('closes the card', async () => {
    await openShops();
    await press('Pin: Sample Pedal Works');

    await press('Close');

    expect(screen.queryByText('03-0000-0003')).toBeNull();
  });

  if (Platform.OS === 'android') {
    it('closes the card with Back, and stays on Shops', async () => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      await openShops();
      await press('Pin: Sample Pedal Works');

      const [, handleBack] = addListener.mock.lastCall;
      await act(async () => handleBack());

      expect(screen.queryByText('03-0000-0003')).toBeNull();
      expect(screen).toHavePathname('/shops');
    });
  }

  it('selects the nearest shop from its summary', async () => {
    await openShops();

    await press(/Nearest certified shop/);

    expect(screen.getByTestId('shop-map').props.selectedShop).toEqual(SAMPLE_SHOPS[0]);
  });

  it('opens on the shop that was selected in the list', async () => {
    await openShops();
    await press('Show list');
    await press(/Sample Pedal Works/);

    await press('Show map');

    expect(getMapCenter()).toMatchObject({ lat: 35.6425, lon: 139.6468 });
  });

  it('does not recentre when the rider returns from another app', async () => {
    const { services } = await openShops();
    const previousCenter = getMapCenter();

    await returnFromBackground(services);

    expect(getMapCenter()).toBe(previousCenter);
  });

  it('recentres when the rider has moved in the meantime', async () => {
    const { services } = await openShops();
    services.location.position = { ...services.location.position, lat: 35.66 };

    await returnFromBackground(services);

    expect(getMapCenter()).toMatchObject({ lat: 35.66 });
  });

  it('recentres on "Use my location" although the rider has not moved', async () => {
    await openShops();
    const previousCenter = getMapCenter();

    await press('Use my location');

    expect(getMapCenter()).not.toBe(previousCenter);
  });

  it('stays once it has loaded', async () => {
    await openShops();

    await advanceTimers(10_000);

    expect(screen.getByTestId('shop-map')).toBeOnTheScreen();
  });
});

describe('shop card', () => {
  it('dials a number written in full-width digits', async () => {
    const { services } = await openWithOneShop({ phone: '０３－００００－０００１' });
    await press('Pin: Sample Green Wheel');

    await press('Call Sample Green Wheel');

    expect(services.links.openedUrls).toEqual(['tel:0300000001']);
  });

  it.each(['', 'なし'])('has no Call button for the phone number "%s"', async (phone) => {
    await openWithOneShop({ phone });

    await press('Pin: Sample Green Wheel');

    expect(screen.queryByRole('button', { name: /^Call/ })).toBeNull();
  });

  it('opens the route in the maps app', async () => {
    const { services } = await openShops();
    await press('Pin: Sample Green Wheel');

    await press('Route to Sample Green Wheel');

    expect(services.links.openedUrls).toEqual([expect.stringContaining('=35.6492,139.6514')]);
  });
});

describe('shop list', () => {
  it('is sorted by distance', async () => {
    await openShops();

    await press('Show list');

    const distances = screen.getAllByText(/^[\d.]+ k?m$/).map(({ props }) => props.children);
    expect(distances.slice(0, 6)).toEqual(['350 m', '570 m', '720 m', '980 m', '1.0 km', '1.0 km']);
  });

  it('keeps the accuracy footer', async () => {
    await openShops();

    await press('Show list');

    expect(screen.getByText('Registry data may be inaccurate.')).toBeVisible();
  });

  it('replaces the map when there is no Mapbox token', async () => {
    await openShops({ configure: ({ config }) => (config.mapboxToken = null) });

    expect(screen.getByText('No map in this version')).toBeVisible();
    expect(screen.queryByTestId('shop-map')).toBeNull();
  });

  it('replaces the map when offline', async () => {
    await openShops({ hasCache: true, configure: ({ network }) => network.setOnline(false) });

    expect(screen.getByText('The map needs a connection')).toBeVisible();
  });

  it('replaces a map that has not loaded after 10 s', async () => {
    await openShops({ configure: ({ shopMap }) => (shopMap.isFailing = true) });

    await advanceTimers(10_000);

    expect(screen.getByText('The map didn’t load')).toBeVisible();
  });

  it('lets the rider try a failed map again', async () => {
    const { services } = await openShops({
      configure: ({ shopMap }) => (shopMap.isFailing = true),
    });
    await advanceTimers(10_000);
    services.shopMap.isFailing = false;

    await press('Show map');

    expect(screen.getByTestId('shop-map')).toBeOnTheScreen();
  });
});
