import { screen } from 'expo-router/testing-library';

import { createFakeServices } from '../../dev/fakes';
import { press, renderApp, typeText } from '../support/renderApp';

async function searchFor(query) {
  await renderApp({ url: '/rules' });
  await typeText('Search the rules', query);
}

describe('rules and fines', () => {
  it('shows the five rules', async () => {
    await renderApp({ url: '/rules' });

    expect(screen.getByText('The five rules of safe cycling')).toBeVisible();
    expect(screen.getByText('Wear a helmet')).toBeVisible();
  });

  it('shows only the matching ticket, with its amount', async () => {
    await searchFor('umbrella');

    expect(screen.getByText(/^¥/)).toHaveTextContent('¥5,000');
  });

  it('keeps a rule’s number in search results', async () => {
    await searchFor('helmet');

    expect(screen.getByText('5')).toBeVisible();
  });

  it('shows the maximum penalty of a criminal offence', async () => {
    await searchFor('hit-and-run');

    expect(screen.getByText('Up to 1 year in prison or a fine of up to ¥100,000')).toBeVisible();
  });

  it('writes a fine in units of 万円 in Japanese', async () => {
    const services = createFakeServices();
    services.locale.languageCodes = ['ja'];
    await renderApp({ url: '/rules', services });

    await typeText('ルールを検索', 'ひきにげ');

    expect(screen.getByText('1年以下の拘禁刑または10万円以下の罰金')).toBeVisible();
  });

  it('says so when nothing matches', async () => {
    await searchFor('xyz');

    expect(screen.getByText('No matching rule')).toBeVisible();
  });

  it('restores the list when the search is cleared', async () => {
    await searchFor('xyz');

    await press('Clear search');

    expect(screen.getByText('Running a red light')).toBeVisible();
  });
});
