import { act, fireEvent, screen } from 'expo-router/testing-library';

import { HOUR_MS, MINUTE_MS } from '@/logic/time';

import { commuter, openGuide, shopper } from '../support/incidents';
import { flushPromises, press, renderApp } from '../support/renderApp';

describe('emergency calls', () => {
  test.each([
    ['Call 119, Ambulance', 'tel:119'],
    ['Call 110, Police', 'tel:110'],
    ['Call #9110, Police advice', 'tel:%239110'],
  ])('"%s" opens %s', async (name, expectedUrl) => {
    const { services } = await openGuide('accident');
    await press(name);
    expect(services.links.openedUrls).toEqual([expectedUrl]);
  });

  test('119 is the first control after Back, even with several bikes', async () => {
    await openGuide('accident', { bikes: [commuter, shopper] });
    expect(screen.getAllByRole('button')[1]).toHaveAccessibleName('Call 119, Ambulance');
  });

  test('119 can be dialled while the write is pending', async () => {
    const { services } = await openGuide('accident', {
      prepare: async ({ services }) => {
        services.keyValueStore.set = () => new Promise(() => {});
      },
    });
    await press('Call 119, Ambulance');
    expect(services.links.openedUrls).toEqual(['tel:119']);
  });

  test('a failed write shows a banner and no dialog', async () => {
    const { stores } = await openGuide('accident', {
      prepare: async ({ services }) => {
        services.keyValueStore.isFull = true;
      },
    });
    expect(screen.getByText('Not saved yet')).toBeVisible();
    expect(stores.dialogs.getState().requests).toEqual([]);
  });

  test('the insurer step dials the claims number', async () => {
    const { services } = await openGuide('accident', { bikes: [commuter] });
    await press('Details: Tell your insurer');
    await press('Call insurer');
    expect(services.links.openedUrls).toEqual(['tel:0120123456']);
  });

  test('the police card dials the claims number', async () => {
    const { services } = await openGuide('accident', { bikes: [commuter] });
    await press(/^Police card/);
    await press('Call insurer');
    expect(services.links.openedUrls).toEqual(['tel:0120123456']);
  });

  test('the insurer step has no call button without a claims number', async () => {
    await openGuide('accident');
    await press('Details: Tell your insurer');
    expect(screen.queryByRole('button', { name: 'Call insurer' })).toBeNull();
  });
});

describe('a double tap on the guide', () => {
  async function tapGuideTwice() {
    const app = await renderApp({ url: '/learn' });
    const tile = screen.getByRole('button', { name: 'After an accident' });
    fireEvent.press(tile);
    fireEvent.press(tile);
    await flushPromises();
    return app;
  }

  test('creates one incident', async () => {
    const { stores } = await tapGuideTwice();
    expect(stores.incidents.getState().records).toHaveLength(1);
  });

  test('opens one screen', async () => {
    await tapGuideTwice();
    await press('Back');
    expect(screen).toHavePathname('/learn');
  });
});

describe('position', () => {
  test('shows the coordinates and their accuracy', async () => {
    await openGuide('accident');
    expect(screen.getByText('North 35.64640')).toBeVisible();
    expect(screen.getByText('East 139.65320')).toBeVisible();
    expect(screen.getByText('Accurate to about 8 m, at 09:00')).toBeVisible();
  });

  test('can be updated', async () => {
    const { services } = await openGuide('accident');
    services.location.position.lat = 35.7;
    await press('Update position');
    expect(screen.getByText('North 35.70000')).toBeVisible();
  });

  test('does not prompt for location access when the guide opens', async () => {
    const { services } = await openGuide('accident', {
      prepare: createAccessSetter('undetermined'),
    });
    expect(services.location.access).toBe('undetermined');
  });

  test('prompts for location access on request', async () => {
    await openGuide('accident', { prepare: createAccessSetter('undetermined') });
    await press('Use my location');
    expect(screen.getByText('North 35.64640')).toBeVisible();
  });

  test('offers the settings when location access is denied', async () => {
    const { services } = await openGuide('accident', { prepare: createAccessSetter('denied') });
    await press('Open settings');
    expect(services.links.appSettingsOpenCount).toBe(1);
  });

  test('is marked as outdated after five minutes', async () => {
    const { services, relaunch, getIncident } = await openGuide('accident');
    services.clock.advance(6 * MINUTE_MS);
    await relaunch(`/incidents/${getIncident().id}`);
    expect(screen.getByText(/^Where you were/)).toBeVisible();
  });

  test('is marked as outdated on the return from a long call', async () => {
    const { services } = await openGuide('accident');
    await act(async () => services.lifecycle.setForeground(false));
    services.clock.advance(6 * MINUTE_MS);
    await act(async () => services.lifecycle.setForeground(true));
    expect(screen.getByText(/^Where you were/)).toBeVisible();
  });

  test('shows that an update is pending', async () => {
    const { services } = await openGuide('accident');
    services.location.getCurrentFix = () => new Promise(() => {});
    await press('Update position');
    expect(screen.getByText('Finding your position…')).toBeVisible();
  });

  test('cannot be replaced an hour after the accident', async () => {
    const { services, relaunch, getIncident } = await openGuide('accident');
    services.clock.advance(HOUR_MS);
    await relaunch(`/incidents/${getIncident().id}`);
    expect(screen.queryByRole('button', { name: 'Update position' })).toBeNull();
  });
});

describe('steps', () => {
  test('ticking a step expands the next one', async () => {
    await openGuide('accident');
    await press('Stop and help anyone hurt', 'checkbox');
    expect(screen.getByRole('button', { expanded: true })).toHaveAccessibleName(
      'Details: Move out of the traffic',
    );
  });

  test('a second press unticks a step', async () => {
    await openGuide('accident');
    await press('See a doctor', 'checkbox');
    await press('See a doctor', 'checkbox');
    expect(screen.getByText('0 of 9')).toBeVisible();
  });

  test('the photo step takes a photo without leaving the guide', async () => {
    const { getIncident } = await openGuide('accident');
    await press('Details: Take photos, ask witnesses');
    await press('Camera: Photos');
    expect(getIncident().photoNames).toHaveLength(1);
  });

  test('the police step links to the police card', async () => {
    await openGuide('accident', { bikes: [commuter] });
    await press('Details: Report it to the police');
    await press('Show police card');
    expect(screen.getByText('P-0042-7781')).toBeVisible();
  });
});

function createAccessSetter(access) {
  return async ({ services, stores }) => {
    services.location.access = access;
    await stores.locationAccess.refresh();
  };
}
