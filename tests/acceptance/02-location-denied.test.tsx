import { act, screen } from 'expo-router/testing-library';

import { createFakeServices } from '../../dev/fakes';
import { press, renderApp } from '../support/renderApp';

describe('Ride with location denied', () => {
  let services;
  beforeEach(async () => {
    services = createFakeServices();
    services.location.access = 'denied';
    await renderApp({ services });
  });

  it('shows the banner', () => {
    expect(screen.getByText('Location access is off')).toBeVisible();
  });

  it('disables Start', () => {
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it('opens the settings of the phone', async () => {
    await press('Open settings');

    expect(services.links.appSettingsOpenCount).toBe(1);
  });

  it('enables Start when the rider returns with access granted', async () => {
    await act(async () => services.lifecycle.setForeground(false));
    services.location.access = 'granted';

    await act(async () => services.lifecycle.setForeground(true));

    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });
});
