import { act, fireEvent, renderRouter, screen, within } from 'expo-router/testing-library';

import { AppProviders } from '@/components/app/AppProviders';

import { createFakeServices, createRelaunchedServices } from '../../dev/fakes';
import { launchStores } from './launchStores';

/** Lets pending promises, such as storage writes, settle and render. */
export function flushPromises() {
  return advanceTimers(0);
}

export async function advanceTimers(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the real routes over fake services, in English, with fake timers.
 * `prepare({ services, stores })` runs after launch and before the first render.
 */
export async function renderApp({
  url = '/',
  services = createFakeServices(),
  isNoticeAccepted = true,
  prepare = async (_app) => {},
} = {}) {
  const { stores } = await launchStores(services);
  if (isNoticeAccepted) await stores.settings.update({ noticeAccepted: true });
  await prepare({ services, stores });

  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders services={services} stores={stores}>
        {children}
      </AppProviders>
    ),
  });
  await flushPromises();

  /** Ends the process and launches it again with the same stored data. */
  function relaunch(relaunchUrl = '/') {
    screen.unmount();
    jest.clearAllTimers();
    return renderApp({
      url: relaunchUrl,
      services: createRelaunchedServices(services),
      isNoticeAccepted: false,
    });
  }

  return { services, stores, relaunch };
}

/** Presses the one visible control with `role` and the accessible `name`. */
export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushPromises();
}

/** Presses the button `name` of the open dialog. */
export async function pressInDialog(name) {
  fireEvent.press(within(screen.getByTestId('dialog-buttons')).getByRole('button', { name }));
  await flushPromises();
}

/** Replaces the text of the field labelled `label`. */
export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushPromises();
}
