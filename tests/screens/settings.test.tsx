import { screen } from 'expo-router/testing-library';

import { loadSampleRides } from '../../dev/samples/rides';
import { press, pressInDialog, renderApp, typeText } from '../support/renderApp';

const renderSettings = (options = {}) => renderApp({ url: '/settings', ...options });

describe('Settings', () => {
  it('stores a weight typed in full-width digits', async () => {
    const app = await renderSettings();
    await typeText('Body weight', '７２．５');

    const { stores } = await app.relaunch();

    expect(stores.settings.getState().weightKg).toBe(72.5);
  });

  it('names the range of a value outside it', async () => {
    await renderSettings();

    await typeText('Reference speed', '41');

    expect(screen.getByText('Enter a number from 5 to 40.')).toBeVisible();
  });

  it('does not keep the valid prefix of a value out of range', async () => {
    const { stores } = await renderSettings();

    await typeText('Reference speed', '5');
    await typeText('Reference speed', '50');

    expect(stores.settings.getState().refSpeedKmh).toBe(20);
  });

  it('tests the warning with only the enabled outputs', async () => {
    const { services } = await renderSettings();
    await press('Sound', 'switch');

    await press('Test the warning');

    expect([services.audio.playedCues, services.vibration.playedCues]).toEqual([[], ['overspeed']]);
  });

  it('reports a test sound that failed', async () => {
    const { services } = await renderSettings();
    services.audio.isFailing = true;

    await press('Test the warning');

    expect(screen.getByText('The sound didn’t play')).toBeVisible();
  });

  it('overrides the language of the phone', async () => {
    const app = await renderSettings();
    await press('日本語', 'radio');

    await app.relaunch();

    expect(screen.getByRole('button', { name: 'スタート' })).toBeVisible();
  });

  it('deletes all rides after confirmation', async () => {
    const app = await renderSettings({ prepare: (launchedApp) => loadSampleRides(launchedApp, 3) });
    await press('Delete all rides');
    await pressInDialog('Delete');

    const { stores } = await app.relaunch();

    expect(stores.rideHistory.getState().rides).toEqual([]);
  });

  it('saves a setting on Retry after a failed write', async () => {
    const { services } = await renderSettings();
    services.keyValueStore.isFull = true;
    await press('Sound', 'switch');
    services.keyValueStore.isFull = false;

    await pressInDialog('Retry');

    expect(screen.getByRole('switch', { name: 'Sound' })).not.toBeChecked();
  });

  it('opens the safety notice', async () => {
    await renderSettings();

    await press('Safety notice');

    expect(screen.getByText('Never use the app while riding')).toBeVisible();
  });
});
