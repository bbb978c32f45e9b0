import { AppState } from 'react-native';

import { createDeviceLifecycle } from './lifecycle';

const lifecycle = createDeviceLifecycle();

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('in the app state %s', (appState, isForeground) => {
  it(`isForeground returns ${isForeground}`, () => {
    AppState.currentState = appState;

    expect(lifecycle.isForeground()).toBe(isForeground);
  });

  it(`a listener receives ${isForeground}`, () => {
    const listener = jest.fn();
    lifecycle.subscribe(listener);
    const [, emitChange] = AppState.addEventListener.mock.calls[0];

    emitChange(appState);

    expect(listener.mock.calls).toEqual([[isForeground]]);
  });
});

it('removes the native subscription on unsubscribe', () => {
  const unsubscribe = lifecycle.subscribe(jest.fn());

  unsubscribe();

  expect(AppState.addEventListener.mock.results[0].value.remove).toHaveBeenCalled();
});
