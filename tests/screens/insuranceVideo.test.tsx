import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { pressAfterDelay } from '../support/pressAfterDelay';
import { advanceTimers, flushPromises, press, renderApp } from '../support/renderApp';

const FIRST_CAPTION = /^A bicycle is a vehicle/;

async function renderVideo(prepare = async (_app) => {}) {
  const { services, stores } = await renderApp({ url: '/insurance/liability', prepare });
  return {
    stores,
    video: services.video,
    reportStatus: (status) => act(() => services.video.mountedPlayer.onStatusChange(status)),
    setOnline: (isOnline) => act(() => services.network.setOnline(isOnline)),
  };
}

const goOffline = ({ services }) => services.network.setOnline(false);

describe('playback', () => {
  it('shows a loading state at first', async () => {
    await renderVideo();

    expect(screen.getByText('Loading the video…')).toBeOnTheScreen();
  });

  it('clears the loading state when the video is ready', async () => {
    const { reportStatus } = await renderVideo();

    reportStatus('ready');

    expect(screen.queryByText('Loading the video…')).toBeNull();
  });

  it('plays the file in the language of the app', async () => {
    const { video } = await renderVideo(({ stores }) => stores.settings.update({ language: 'ja' }));

    expect(video.mountedPlayer.url).toBe('https://videos.example/liability.ja.mp4');
  });

  it('can play an ended video again', async () => {
    const { video, reportStatus } = await renderVideo();
    reportStatus('ended');

    await press('Watch again');

    expect(video.mountedPlayer).not.toBeNull();
  });

  it('stays ended when the player reports ready just after the end', async () => {
    const { video } = await renderVideo();

    act(() => {
      video.mountedPlayer.onStatusChange('ended');
      video.mountedPlayer.onStatusChange('ready');
    });

    expect(screen.getByText('Thanks for watching')).toBeOnTheScreen();
  });

  it('continues with the next video', async () => {
    const { video, reportStatus } = await renderVideo();
    reportStatus('ended');

    await pressAfterDelay('Next: You may already be covered');

    expect(video.mountedPlayer.url).toBe('https://videos.example/existing-cover.en.mp4');
  });

  it('does not skip a video on a double tap', async () => {
    await renderVideo();
    await pressAfterDelay(/^Next: /);

    await press(/^Next: /);

    expect(screen).toHavePathname('/insurance/existing-cover');
  });

  it('offers the application after the last video', async () => {
    await renderApp({ url: '/insurance/ts-mark' });

    expect(screen.getByRole('button', { name: 'Apply for cyclist insurance' })).toBeOnTheScreen();
  });

  it('stops when the rider goes back', async () => {
    const { video } = await renderVideo();

    await press('Back');

    expect(video.mountedPlayer).toBeNull();
  });

  it('stops when another screen covers it', async () => {
    const { video } = await renderVideo();

    act(() => router.push('/about'));
    await flushPromises();

    expect(video.mountedPlayer).toBeNull();
  });

  it('shows the not-found screen for an unknown video', async () => {
    await renderApp({ url: '/insurance/unknown' });

    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });
});

describe('the connection message', () => {
  it('shows after a load error', async () => {
    const { reportStatus } = await renderVideo();

    reportStatus('failed');

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  });

  it('shows when loading takes 15 seconds', async () => {
    await renderVideo();

    await advanceTimers(15_000);

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  });

  it('shows when playback stalls for 15 seconds', async () => {
    const { reportStatus } = await renderVideo();
    reportStatus('ready');

    reportStatus('loading');
    await advanceTimers(15_000);

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  });

  it('does not interrupt a buffered video when the connection drops', async () => {
    const { video, reportStatus, setOnline } = await renderVideo();
    reportStatus('ready');

    setOnline(false);
    await advanceTimers(30_000);

    expect(video.mountedPlayer).not.toBeNull();
  });

  it('is replaced by the video on Retry once online', async () => {
    const { video, setOnline } = await renderVideo(goOffline);
    setOnline(true);

    await press('Retry');

    expect(video.mountedPlayer).not.toBeNull();
  });

  it('returns a second after Retry while still offline', async () => {
    await renderVideo(goOffline);

    await press('Retry');
    await advanceTimers(1000);

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  });
});

describe('the transcript', () => {
  it('is shown offline', async () => {
    await renderVideo(goOffline);

    expect(screen.getByText(FIRST_CAPTION)).toBeOnTheScreen();
  });

  it('replaces the video when no URL is configured', async () => {
    const { video } = await renderVideo(({ services }) => (services.config.videoBaseUrl = null));

    expect(video.mountedPlayer).toBeNull();
    expect(screen.getByText(FIRST_CAPTION)).toBeOnTheScreen();
  });
});

describe('during the alarm', () => {
  const startAlarm = ({ stores }) => stores.alarm.toggle();

  it('creates no player', async () => {
    const { video } = await renderVideo(startAlarm);

    expect(video.mountedPlayer).toBeNull();
  });

  it('says why the video is not playing', async () => {
    await renderVideo(startAlarm);

    expect(screen.getByText('The video will play once you stop it.')).toBeOnTheScreen();
  });

  it('plays once the alarm stops', async () => {
    const { video, stores } = await renderVideo(startAlarm);

    act(() => stores.alarm.stop());
    await flushPromises();

    expect(video.mountedPlayer).not.toBeNull();
  });
});
