import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

import { colors } from '@/theme/tokens';

import { advanceTimers, press, renderApp } from '../support/renderApp';

const REMINDER = 'The screen is not a headlamp';

function isLit() {
  const style = StyleSheet.flatten(screen.getByTestId('light').props.style);
  return style.backgroundColor === colors.white;
}

/** Counts the changes from dark to lit, sampling every 50 ms. */
async function countFlashes(durationMs) {
  let flashCount = 0;
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 50) {
    const wasLit = isLit();
    await advanceTimers(50);
    if (isLit() && !wasLit) flashCount += 1;
  }
  return flashCount;
}

async function openLight() {
  const { services } = await renderApp();
  await act(async () => router.push('/light'));
  return services;
}

describe('light', () => {
  it('starts steady', async () => {
    await openLight();

    expect(await countFlashes(1000)).toBe(0);
    expect(isLit()).toBe(true);
  });

  it('flashes at under 2 Hz', async () => {
    await openLight();

    await press('Flashing', 'radio');

    expect(await countFlashes(3000)).toBe(5);
  });

  it('is lit when Steady is chosen in a dark phase', async () => {
    await openLight();
    await press('Flashing', 'radio');
    await advanceTimers(300);

    await press('Steady', 'radio');

    expect(isLit()).toBe(true);
  });

  it('shows the headlamp reminder for 3 s', async () => {
    await openLight();

    await advanceTimers(2999);
    expect(screen.getByText(REMINDER)).toBeVisible();
    await advanceTimers(1);
    expect(screen.queryByText(REMINDER)).toBeNull();
  });

  it('shows the armband caution', async () => {
    await openLight();

    expect(screen.getByText(/armband, fasten it firmly/)).toBeVisible();
  });

  it('closes on a tap', async () => {
    await openLight();

    await press('Tap to turn off the light');

    expect(screen).toHavePathname('/');
  });

  it('keeps the screen awake only while it is open', async () => {
    const { keepAwake } = await openLight();
    expect(keepAwake.activeTags).toContain('light');

    await press('Tap to turn off the light');

    expect(keepAwake.activeTags).not.toContain('light');
  });
});

describe('brightness', () => {
  it('is at the maximum while the light is open', async () => {
    const { brightness } = await openLight();

    expect(brightness.isMaximized).toBe(true);
  });

  it.each([
    ['going back', () => router.back()],
    ['opening another screen', () => router.push('/alarm')],
    ['leaving the app', ({ lifecycle }) => lifecycle.setForeground(false)],
  ])('is restored on %s', async (_description, leaveLight) => {
    const services = await openLight();

    await act(async () => leaveLight(services));

    expect(services.brightness.isMaximized).toBe(false);
  });

  it('returns to the maximum when the app does', async () => {
    const { brightness, lifecycle } = await openLight();
    await act(async () => lifecycle.setForeground(false));

    await act(async () => lifecycle.setForeground(true));

    expect(brightness.isMaximized).toBe(true);
  });

  it('stays restored when the app returns after the light has closed', async () => {
    const { brightness, lifecycle } = await openLight();
    await press('Tap to turn off the light');
    await act(async () => lifecycle.setForeground(false));

    await act(async () => lifecycle.setForeground(true));

    expect(brightness.isMaximized).toBe(false);
  });
});
