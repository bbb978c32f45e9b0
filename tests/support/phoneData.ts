import { range } from 'es-toolkit/math';

import { DAY_MS } from '@/logic/time';

import { createSampleLoaders } from '../../dev/samples';
import { createSampleRide } from '../../dev/samples/rides';
import { launchStores } from './launchStores';

/** Adds one short ride for each of `indexes`. A higher index is an older ride. */
export async function addRides({ services, stores }, indexes) {
  for (const index of indexes) {
    const startMs = services.clock.now() - (index + 1) * DAY_MS;
    const { ride, track } = createSampleRide({ index, startMs, durationSec: 30 });
    await stores.rideHistory.add(ride, track);
  }
}

/** Launches a phone that has changed settings, three rides, three photos and every other record. */
export async function launchFullPhone() {
  const app = await launchStores();
  const { services, stores } = app;
  await stores.settings.update({ noticeAccepted: true, refSpeedKmh: 18, weightKg: 72 });
  await addRides(app, range(3));
  const samples = createSampleLoaders(app);
  await samples.loadBikes();
  await samples.loadChecks();
  await samples.loadIncidents();
  await samples.loadQuizResults();

  for (const name of ['bike.jpg', 'slip.jpg', 'scene.jpg'])
    await services.photos.writeBytes(name, new TextEncoder().encode(`sample photo ${name}`));
  const [bike] = stores.bikes.getState().records;
  await stores.bikes.save({ ...bike, photoNames: ['bike.jpg'], slipPhotoNames: ['slip.jpg'] });
  const [incident] = stores.incidents.getState().records;
  await stores.incidents.save({ ...incident, photoNames: ['scene.jpg'] });
  return app;
}

/** Returns everything that a backup covers, as the running app sees it, in a JSON-safe form. */
export async function readPhoneData({ services, stores }) {
  const { rides } = stores.rideHistory.getState();
  const tracks = {};
  for (const { id } of rides) tracks[id] = await stores.rideHistory.loadTrack(id);
  const photos = {};
  for (const { name } of await services.photos.list())
    photos[name] = await services.photos.readBase64(name);

  return {
    settings: stores.settings.getState(),
    rides,
    tracks,
    bikes: stores.bikes.getState().records,
    checks: stores.checks.getState().records,
    quizResults: stores.quiz.getState().records,
    incidents: stores.incidents.getState().records,
    photos,
  };
}
