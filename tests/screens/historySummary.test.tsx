import { screen } from 'expo-router/testing-library';

import { advanceTimers, press, pressInDialog, renderApp } from '../support/renderApp';
import { createRide, createTrack } from '../support/savedRides';

const ROUTE_DRAWING = 'Drawing of the 7.5 km route';

function createEvent(minute, suspect = false) {
  return { at: `2027-01-10T23:${minute}:00.000Z`, peakKmh: 26.4, suspect };
}

async function openSummary({
  ride = createRide(),
  track = createTrack([{}, {}, {}]),
  configure = (_services) => {},
} = {}) {
  const app = await renderApp({
    url: `/rides/${ride.id}`,
    async prepare({ services, stores }) {
      await stores.rideHistory.add(ride, track);
      await configure(services);
    },
  });
  await advanceTimers(1);
  return app;
}

describe('values', () => {
  test('include every total of the ride', async () => {
    await openSummary({ ride: createRide({ maxKmh: 26.4, overspeedSec: 108 }) });

    expect(screen.getAllByRole('group').map((stat) => stat.props['aria-label'])).toEqual([
      '7.5 km',
      '15.0 Average km/h',
      '30:00 Time',
      '26.4 Maximum km/h',
      '120 kcal',
      '94% Within reference',
    ]);
  });

  test('of a ride in Tokyo keep Tokyo time when viewed in London', async () => {
    await openSummary({ configure: ({ clock }) => clock.setUtcOffsetMinutes(0) });

    expect(screen.getByText('Monday ride')).toBeOnTheScreen();
    expect(screen.getByText('11 Jan 2027, 08:30–09:00')).toBeOnTheScreen();
  });

  test('come with the location caution', async () => {
    await openSummary();

    expect(screen.getByText(/Poor location data may log an overspeed/)).toBeOnTheScreen();
  });

  test.each([
    ['heat', 'Your phone got too hot.'],
    ['background', 'The app was closed during the ride.'],
    ['gps', 'Your location became unavailable.'],
  ])('of a ride interrupted by %s give the reason', async (interruptReason, expectedReason) => {
    await openSummary({ ride: createRide({ status: 'interrupted', interruptReason }) });

    expect(screen.getByText('This ride was interrupted')).toBeOnTheScreen();
    expect(screen.getByText(`${expectedReason} Data is saved up to 09:00.`)).toBeOnTheScreen();
  });

  test('of an unknown ride are not found', async () => {
    await renderApp({ url: '/rides/unknown' });

    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });
});

describe('the route', () => {
  test('is drawn offline', async () => {
    await openSummary({ configure: ({ network }) => network.setOnline(false) });

    expect(screen.getByLabelText(ROUTE_DRAWING)).toBeOnTheScreen();
  });

  test('is explained when no fix arrived', async () => {
    await openSummary({ track: [] });

    expect(screen.getByText('No route was recorded')).toBeOnTheScreen();
  });

  test('is explained when its track is missing', async () => {
    await openSummary({
      configure: ({ keyValueStore }) => keyValueStore.removeMany(['track/ride-1']),
    });

    expect(screen.getByText('This route isn’t available')).toBeOnTheScreen();
  });

  test('loads on Retry after a failed read', async () => {
    const { services } = await openSummary({
      configure: ({ keyValueStore }) => void (keyValueStore.isLocked = true),
    });
    services.keyValueStore.isLocked = false;

    await press('Retry');
    await advanceTimers(1);

    expect(screen.getByLabelText(ROUTE_DRAWING)).toBeOnTheScreen();
  });
});

describe('the speed chart', () => {
  test('uses the reference speed that the ride was recorded with', async () => {
    await openSummary({ ride: createRide({ refSpeedKmh: 25 }) });

    expect(screen.getByText('Reference 25 km/h')).toBeOnTheScreen();
  });

  test('has a text summary', async () => {
    await openSummary({ ride: createRide({ overspeedSec: 108 }) });

    expect(screen.getByText('Above the reference speed for 1 min 48 s.')).toBeOnTheScreen();
  });
});

describe('overspeed events', () => {
  test('show their local time and peak', async () => {
    await openSummary({ ride: createRide({ overspeedEvents: [createEvent(47)] }) });

    expect(screen.getByText('08:47 · peak 26.4 km/h')).toBeOnTheScreen();
  });

  test('are flagged only when suspect', async () => {
    await openSummary({
      ride: createRide({ overspeedEvents: [createEvent(40), createEvent(47, true)] }),
    });

    expect(screen.getAllByText('Suspect: GPS was weak')).toHaveLength(1);
  });

  test('beyond the first five appear on request', async () => {
    const overspeedEvents = [31, 32, 33, 34, 35, 36, 37].map((minute) => createEvent(minute));
    await openSummary({ ride: createRide({ overspeedEvents }) });

    await press('Show all 7');

    expect(screen.getAllByText(/peak 26.4/)).toHaveLength(7);
  });
});

describe('sharing', () => {
  test('hands a GPX file to the share sheet', async () => {
    const { services } = await openSummary();

    await press('Share as GPX');

    expect(services.sharing.sharedTextFiles).toMatchObject([
      {
        fileName: 'chirin-2027-01-11-0830.gpx',
        mimeType: 'application/gpx+xml',
        text: expect.stringContaining('<trkpt lat="35.00000" lon="139.00000">'),
      },
    ]);
  });

  test('is disabled without a route', async () => {
    await openSummary({ track: [] });

    expect(screen.getByRole('button', { name: 'Share as GPX' })).toBeDisabled();
  });

  test('tells the rider when it fails', async () => {
    await openSummary({ configure: ({ sharing }) => void (sharing.isFailing = true) });

    await press('Share as GPX');

    expect(screen.getByText('Couldn’t share this ride')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('returns to History without the ride', async () => {
    await renderApp({
      url: '/history',
      prepare: ({ stores }) => stores.rideHistory.add(createRide(), []),
    });
    await press(/Mon 11 Jan 08:30/);

    await press('Delete ride');
    await pressInDialog('Delete');

    expect(screen.getByText('No rides yet — tap Start.')).toBeOnTheScreen();
  });

  test('stays on the summary when cancelled', async () => {
    await openSummary();

    await press('Delete ride');
    await pressInDialog('Keep it');

    expect(screen.getByText('Monday ride')).toBeOnTheScreen();
  });
});
