import { screen } from 'expo-router/testing-library';

import { createFakeServices } from '../../dev/fakes';
import { press, renderApp } from '../support/renderApp';

describe('safety notice', () => {
  it('is the first screen of a fresh install', async () => {
    await renderApp({ isNoticeAccepted: false });

    expect(screen.getByText('Never use the app while riding')).toBeVisible();
  });

  it('disables Continue until "I understand" is ticked', async () => {
    await renderApp({ isNoticeAccepted: false });

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('does not return after it is accepted', async () => {
    const app = await renderApp({ isNoticeAccepted: false });
    await press('I understand', 'checkbox');
    await press('Continue');

    await app.relaunch();

    expect(screen.getByRole('tab', { name: 'Ride' })).toBeSelected();
  });

  it('is in Japanese on a Japanese phone', async () => {
    const services = createFakeServices();
    services.locale.languageCodes = ['ja', 'en'];

    await renderApp({ services, isNoticeAccepted: false });

    expect(screen.getByText('走り出す前に')).toBeVisible();
  });

  it('links to the other cautions', async () => {
    await renderApp({ isNoticeAccepted: false });

    await press('More safety notes');

    expect(screen.getByText(/Recording may stop by itself/)).toBeVisible();
  });
});
