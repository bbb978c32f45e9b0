import { act, screen } from 'expo-router/testing-library';

import { press, renderApp } from '../support/renderApp';

function renderList(config = {}) {
  return renderApp({
    url: '/insurance',
    prepare: async ({ services }) => Object.assign(services.config, config),
  });
}

describe('the video list', () => {
  it('shows three videos with their length', async () => {
    await renderList();

    expect(screen.getAllByRole('button', { name: /36 seconds/ })).toHaveLength(3);
  });

  it('offers reading instead when no video URL is configured', async () => {
    await renderList({ videoBaseUrl: null });

    expect(screen.getAllByRole('button', { name: /A one-minute read/ })).toHaveLength(3);
  });

  it('warns that videos may not play on a poor connection', async () => {
    await renderList();

    expect(screen.getByText('Videos may not play on a poor connection.')).toBeOnTheScreen();
  });

  it('points to the transcripts when the connection drops', async () => {
    const { services } = await renderList();

    act(() => services.network.setOnline(false));

    expect(screen.getByText(/read its transcript/)).toBeOnTheScreen();
  });

  it('leads an insured rider to My Bike', async () => {
    await renderList();

    await press(/Already insured/);

    expect(screen).toHavePathname('/bikes');
  });
});

describe('applying', () => {
  it('opens the configured page in the in-app browser', async () => {
    const { services } = await renderList();

    await press('Apply for cyclist insurance');

    expect(services.links.openedWebPages).toEqual(['https://insurer.example/apply']);
  });

  it('asks for a connection when offline', async () => {
    const { services } = await renderList();
    act(() => services.network.setOnline(false));

    await press('Apply for cyclist insurance');

    expect(screen.getByText('Connect to the internet to open this page.')).toBeOnTheScreen();
  });

  it('shows the address when the phone has no browser', async () => {
    const { services } = await renderList();
    services.links.isFailing = true;

    await press('Apply for cyclist insurance');

    expect(screen.getByText(/https:\/\/insurer\.example\/apply/)).toBeOnTheScreen();
  });
});

describe('with no application page configured', () => {
  it('opens the official TS mark page', async () => {
    const { services } = await renderList({ insuranceApplicationUrl: null });

    await press('Official TS mark page');

    expect(services.links.openedWebPages).toEqual(['https://tsmark.jp/tsmark/']);
  });

  it('leads to Shops', async () => {
    await renderList({ insuranceApplicationUrl: null });

    await press('Find a TS mark shop');

    expect(screen).toHavePathname('/shops');
  });
});
