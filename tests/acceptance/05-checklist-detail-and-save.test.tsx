import { screen } from 'expo-router/testing-library';

import { NEXT_ITEM_DELAY_MS } from '@/screens/check/CheckItemScreen';

import { advanceTimers, press, renderApp } from '../support/renderApp';

async function saveCheckWithFaultyThirdItem() {
  await renderApp({ url: '/check' });
  await press('Wheels, Unchecked');
  await press('Needs repair', 'radio');
  await advanceTimers(NEXT_ITEM_DELAY_MS);
  await press('Back');
  await press('Save check');
}

it('lists 11 items with 1 repair in the saved check', async () => {
  await saveCheckWithFaultyThirdItem();

  expect(screen.getByRole('heading', { name: 'Check result' })).toBeOnTheScreen();
  expect(screen.getAllByText('Needs repair')).toHaveLength(1);
  expect(screen.getAllByText('Unchecked')).toHaveLength(10);
});

it('leads from the shop prompt to Shops', async () => {
  await saveCheckWithFaultyThirdItem();
  await press('Find a certified shop');

  expect(screen).toHavePathname('/shops');
});
