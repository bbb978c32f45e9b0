import { fireEvent, screen } from 'expo-router/testing-library';

import { flushQueries, openShops } from '../support/openShops';
import { flushPromises, press, pressInDialog, typeText } from '../support/renderApp';

function openWithAccess(access) {
  return openShops({ configure: ({ location }) => (location.access = access) });
}

async function searchFor(query) {
  await press(/^Search for a place/);
  await typeText('City or ward', query);
}

async function selectKobe() {
  await searchFor('kōbe');
  await press(/神戸市/);
}

function expectMapNear(expectedLat, expectedLon) {
  const { lat, lon } = screen.getByTestId('shop-map').props.center;
  expect([lat, lon]).toEqual([expect.closeTo(expectedLat, 1), expect.closeTo(expectedLon, 1)]);
}

describe('Shops and location', () => {
  it('asks for access the first time', async () => {
    await openWithAccess('undetermined');

    expectMapNear(35.65, 139.65);
  });

  it('accepts an approximate position', async () => {
    await openWithAccess('approximate');

    expectMapNear(35.65, 139.65);
  });

  it('asks for a municipality when access is denied', async () => {
    await openWithAccess('denied');

    expect(screen.getByRole('button', { name: 'Search for a city' })).toBeVisible();
  });

  it('asks for a municipality when no fix arrives', async () => {
    await openShops({ configure: ({ location }) => (location.position = null) });

    expect(screen.getByText(/Your location wasn’t found/)).toBeVisible();
  });

  it('returns from a searched municipality to the rider', async () => {
    await openShops();
    await selectKobe();

    await press('Use my location');

    expectMapNear(35.65, 139.65);
  });

  it('reports a missing fix once after a double tap on "Use my location"', async () => {
    const { services, stores } = await openShops();
    services.location.position = null;
    const button = screen.getByRole('button', { name: 'Use my location' });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushPromises();

    expect(stores.dialogs.getState().requests).toHaveLength(1);
  });

  it('leads from "Use my location" to the settings when access is denied', async () => {
    const { services } = await openWithAccess('denied');
    await selectKobe();

    await press('Use my location');
    await pressInDialog('Open settings');

    expect(services.links.appSettingsOpenCount).toBe(1);
  });
});

describe('municipality search', () => {
  it('centres the map on the selected municipality', async () => {
    await openWithAccess('denied');

    await selectKobe();

    expectMapNear(34.69, 135.2);
  });

  it('remembers the last municipality after a restart', async () => {
    const app = await openWithAccess('denied');
    await selectKobe();

    await app.relaunch('/shops');
    await flushQueries();

    expect(screen.getByText('Kobe, Hyogo')).toBeVisible();
  });

  it('tells municipalities of one name apart by prefecture', async () => {
    await openWithAccess('denied');

    await searchFor('府中');

    expect(screen.getByText('Tokyo · 府中市')).toBeVisible();
    expect(screen.getByText('Hiroshima · 府中市')).toBeVisible();
  });

  it('selects the only result with the keyboard’s search key', async () => {
    await openWithAccess('denied');
    await searchFor('ｾﾀｶﾞﾔ');

    fireEvent(screen.getByLabelText('City or ward'), 'submitEditing');
    await flushPromises();

    expect(screen.getByText('Setagaya, Tokyo')).toBeVisible();
  });

  it('says when nothing matches', async () => {
    await openWithAccess('denied');

    await searchFor('Paris');

    expect(screen.getByText('No place found')).toBeVisible();
  });
});
