import { EventEmitter } from 'node:events';

import { render, screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';

import { createDeviceVideo } from './video';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }));

function renderPlayer(initialStatus = 'idle') {
  const events = new EventEmitter();
  const player = {
    status: initialStatus,
    play: jest.fn(),
    addListener(eventName, listener) {
      events.on(eventName, listener);
      return { remove: () => events.off(eventName, listener) };
    },
  };
  jest.mocked(useVideoPlayer).mockImplementation((_source, setup) => {
    setup(player);
    return player;
  });
  const statuses = [];
  const { Player } = createDeviceVideo();
  render(
    <Player
      url="https://videos.example/a.mp4"
      onStatusChange={(status) => statuses.push(status)}
    />,
  );

  const emitStatus = (status) => events.emit('statusChange', { status });
  return { player, events, statuses, emitStatus };
}

it('plays muted and mixed with other audio', () => {
  const { player } = renderPlayer();

  expect(player).toMatchObject({ muted: true, audioMixingMode: 'mixWithOthers' });
});

it.each([
  ['loading', 'loading'],
  ['readyToPlay', 'ready'],
  ['error', 'failed'],
])('reports the native status %s as %s', (nativeStatus, expectedStatus) => {
  const { statuses, emitStatus } = renderPlayer();

  emitStatus(nativeStatus);

  expect(statuses).toEqual([expectedStatus]);
});

it('reports an error that preceded the subscription', () => {
  const { statuses } = renderPlayer('error');

  expect(statuses).toEqual(['failed']);
});

it('starts playing when the video is ready', () => {
  const { player, emitStatus } = renderPlayer();

  emitStatus('readyToPlay');

  expect(player.play).toHaveBeenCalled();
});

it('does not resume a paused video after a seek', () => {
  const { player, emitStatus } = renderPlayer('readyToPlay');

  emitStatus('loading');
  emitStatus('readyToPlay');

  expect(player.play).toHaveBeenCalledTimes(1);
});

it('stays ended when Android then reports idle', () => {
  const { events, statuses, emitStatus } = renderPlayer();

  events.emit('playToEnd');
  emitStatus('idle');

  expect(statuses).toEqual(['ended']);
});

it('removes its listeners on unmount', () => {
  const { events } = renderPlayer();

  screen.unmount();

  expect(events.eventNames()).toEqual([]);
});
