import { renderRouter, screen } from 'expo-router/testing-library';

import { AppProviders } from '@/components/app/AppProviders';

import { launchStores } from '../../../tests/support/launchStores';
import { flushPromises, press } from '../../../tests/support/renderApp';
import { createRide } from '../../../tests/support/savedRides';
import { LastRideCard } from './LastRideCard';

async function renderCard(ride) {
  const { services, stores } = await launchStores();
  renderRouter(
    { index: () => <LastRideCard ride={ride} />, 'rides/[id]': () => null },
    {
      wrapper: ({ children }) => (
        <AppProviders services={services} stores={stores}>
          {children}
        </AppProviders>
      ),
    },
  );
  await flushPromises();
}

test.each([
  ['2027-01-10T23:30:00.000Z', 'Today 08:30'],
  ['2027-01-10T09:04:00.000Z', 'Yesterday 18:04'],
  ['2027-01-09T09:04:00.000Z', '9 Jan 18:04'],
])('a ride that started at %s is dated %s', async (startedAt, expectedDate) => {
  await renderCard(createRide({ startedAt }));

  expect(screen.getByText(`Last ride · ${expectedDate}`)).toBeOnTheScreen();
});

test('pressing the card opens the summary', async () => {
  await renderCard(createRide());

  await press('Last ride · Today 08:30, 7.5 km, 30:00, 120 kcal, 0 warnings');

  expect(screen).toHavePathname('/rides/ride-1');
});
