import { fireEvent, screen } from 'expo-router/testing-library';

import { loadSampleRides } from '../../dev/samples/rides';
import { flushPromises, press, pressInDialog, renderApp } from '../support/renderApp';
import { createRide } from '../support/savedRides';

const RIDE_ROW = 'Mon 11 Jan 08:30, 7.5 km, 30:00, No warnings';
const LAST_WEEK_RIDE = createRide({
  id: 'ride-2',
  startedAt: '2027-01-06T09:00:00.000Z',
  distanceM: 3000,
});

function openHistory(rides) {
  return renderApp({
    url: '/history',
    async prepare({ stores }) {
      for (const ride of rides) await stores.rideHistory.add(ride, []);
    },
  });
}

function openSampleHistory(rideCount) {
  return renderApp({ url: '/history', prepare: (app) => loadSampleRides(app, rideCount) });
}

async function pressSwipeButton() {
  fireEvent.press(screen.getByText('Delete', { includeHiddenElements: true }));
  await flushPromises();
}

describe('the list', () => {
  test('says what to do when there are no rides', async () => {
    await openHistory([]);

    expect(screen.getByText('No rides yet — tap Start.')).toBeOnTheScreen();
  });

  test('gives a ride’s date, distance, duration, warnings and interruption', async () => {
    const overspeedEvents = [{ at: '2027-01-10T23:40:00.000Z', peakKmh: 25, suspect: false }];
    await openHistory([
      createRide({ overspeedEvents, status: 'interrupted', interruptReason: 'heat' }),
    ]);

    const name = 'Mon 11 Jan 08:30, 7.5 km, 30:00, 1 warning, Interrupted';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('opens a ride’s summary', async () => {
    await openHistory([createRide()]);

    await press(RIDE_ROW);

    expect(screen).toHavePathname('/rides/ride-1');
  });

  test('renders only the first rows of 500 rides', async () => {
    await openSampleHistory(500);

    expect(screen.getAllByLabelText(/warning/).length).toBeLessThan(30);
  });
});

describe('totals', () => {
  test('start with this week', async () => {
    await openHistory([createRide(), LAST_WEEK_RIDE]);

    expect(screen.getByRole('group', { name: '7.5 km' })).toBeOnTheScreen();
  });

  test('switch to this month', async () => {
    await openHistory([createRide(), LAST_WEEK_RIDE]);

    await press('Month', 'radio');

    expect(screen.getByRole('group', { name: '10.5 km' })).toBeOnTheScreen();
  });

  test('go back to an earlier week', async () => {
    await openHistory([createRide(), LAST_WEEK_RIDE]);

    await press('Previous week');

    expect(screen.getByText('4 Jan – 10 Jan')).toBeOnTheScreen();
    expect(screen.getByRole('group', { name: '3.0 km' })).toBeOnTheScreen();
  });

  test('go no further than the oldest ride and today', async () => {
    await openHistory([createRide()]);

    expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
  });

  test('have a chart with a text summary', async () => {
    await openHistory([createRide()]);

    expect(screen.getByLabelText('Chart of distance by day, Mon 11 Jan 7.5 km')).toBeOnTheScreen();
    expect(screen.getByText('Longest day: Mon 11 Jan, 7.5 km')).toBeOnTheScreen();
  });

  test('say so when the week has no rides', async () => {
    await openHistory([LAST_WEEK_RIDE]);

    expect(screen.getByText('No rides in this period')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('removes the ride for good once confirmed', async () => {
    const { relaunch } = await openHistory([createRide()]);

    await pressSwipeButton();
    await pressInDialog('Delete');
    await relaunch('/history');

    expect(screen.getByText('No rides yet — tap Start.')).toBeOnTheScreen();
  });

  test('keeps the ride when cancelled', async () => {
    await openHistory([createRide()]);

    await pressSwipeButton();
    await pressInDialog('Keep it');

    expect(screen.getByRole('button', { name: RIDE_ROW })).toBeOnTheScreen();
  });

  test('is a screen reader action of the row', async () => {
    await openHistory([createRide(), LAST_WEEK_RIDE]);

    fireEvent(screen.getByRole('button', { name: RIDE_ROW }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await flushPromises();
    await pressInDialog('Delete');

    expect(screen.queryByRole('button', { name: RIDE_ROW })).toBeNull();
  });

  test('keeps the ride when its removal fails', async () => {
    const { services } = await openHistory([createRide()]);
    jest.spyOn(services.keyValueStore, 'removeMany').mockRejectedValue(new Error('I/O error'));

    await pressSwipeButton();
    await pressInDialog('Delete');
    await pressInDialog('Cancel');

    expect(screen.getByRole('button', { name: RIDE_ROW })).toBeOnTheScreen();
  });
});

describe('the 500-ride cap', () => {
  test('is not mentioned at 479 rides', async () => {
    await openSampleHistory(479);

    expect(screen.queryByRole('button', { name: 'Back up your rides' })).toBeNull();
  });

  test('is announced at 480 rides', async () => {
    await openSampleHistory(480);

    expect(screen.getByText('480 of 500 rides saved')).toBeOnTheScreen();
  });

  test('names the oldest ride at 500 rides', async () => {
    const oldestRide = createRide({ startedAt: '2020-05-01T00:15:00.000Z' });
    await renderApp({
      url: '/history',
      async prepare(app) {
        await app.stores.rideHistory.add(oldestRide, []);
        await loadSampleRides(app, 499);
      },
    });

    expect(
      screen.getByText('Saving your next ride will remove the 7.5 km ride of 1 May 2020, 09:15.'),
    ).toBeOnTheScreen();
  });

  test('links to the backup', async () => {
    await openSampleHistory(480);

    await press('Back up your rides');

    expect(screen).toHavePathname('/settings/backup');
  });
});
