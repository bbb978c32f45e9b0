import { screen } from 'expo-router/testing-library';

import { press, renderApp } from '../support/renderApp';

async function soundAlarm(prepare = async (_app) => {}) {
  const app = await renderApp({ url: '/alarm', prepare });
  await press('Sound alarm');
  return app;
}

describe('alarm screen', () => {
  it('is silent until the button is tapped', async () => {
    const { services } = await renderApp({ url: '/alarm' });

    expect(services.audio.isSirenPlaying).toBe(false);
  });

  it('warns about headphones and armbands', async () => {
    await renderApp({ url: '/alarm' });

    expect(screen.getByText(/Connected headphones take the sound/)).toBeVisible();
    expect(screen.getByText(/armband, fasten it firmly/)).toBeVisible();
  });

  it('keeps sounding after a double tap', async () => {
    const { services } = await soundAlarm();

    await press('Stop alarm');

    expect(services.audio.isSirenPlaying).toBe(true);
  });

  it('reports that the siren cannot play', async () => {
    await soundAlarm(async ({ services }) => (services.audio.isFailing = true));

    expect(screen.getByText(/The siren can’t play/)).toBeVisible();
  });
});

describe('Call 110', () => {
  it('stops the siren and opens the dialler', async () => {
    const { services } = await soundAlarm();

    await press('Call 110 (police)');

    expect(services.audio.isSirenPlaying).toBe(false);
    expect(services.links.openedUrls).toEqual(['tel:110']);
  });

  it('lets one tap restart the siren', async () => {
    const { services } = await soundAlarm();
    await press('Call 110 (police)');

    await press('Sound alarm');

    expect(services.audio.isSirenPlaying).toBe(true);
  });

  it('shows the number when the dialler does not open', async () => {
    await soundAlarm(async ({ services }) => (services.links.isFailing = true));

    await press('Call 110 (police)');

    expect(screen.getByText('Dial 110')).toBeVisible();
  });
});

describe('alarm bar', () => {
  it.each(['/', '/learn', '/light', '/safety/notes'])('stops the alarm from %s', async (url) => {
    const { services } = await renderApp({
      url,
      prepare: async ({ stores }) => {
        jest.useFakeTimers();
        stores.alarm.toggle();
      },
    });

    await press('Stop alarm');

    expect(services.audio.isSirenPlaying).toBe(false);
  });

  it('leads back to the alarm screen', async () => {
    await soundAlarm();
    await press('Back');

    await press('Alarm sounding');

    expect(screen).toHavePathname('/alarm');
  });

  it('reports that the siren cannot play', async () => {
    await soundAlarm(async ({ services }) => (services.audio.isFailing = true));

    await press('Back');

    expect(screen.getByRole('button', { name: 'Vibrating only' })).toBeVisible();
  });

  it('is hidden while the alarm is off', async () => {
    await renderApp();

    expect(screen.queryByRole('button', { name: 'Stop alarm' })).toBeNull();
  });
});
