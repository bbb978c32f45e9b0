import { createSampleBikes } from '../../dev/samples/bikes';
import { createSampleIncidents } from '../../dev/samples/incidents';
import { press, renderApp } from './renderApp';

const NOW_MS = Date.parse('2027-01-11T00:00:00Z');

export const [commuter, shopper] = createSampleBikes(NOW_MS);
export const { accident: sampleAccident, theft: sampleTheft } = createSampleIncidents(NOW_MS);

const GUIDE_TITLES = { accident: 'After an accident', theft: 'After a theft' };

/** Saves `bikes`, runs `prepare`, and opens the guide of `kind` from the Learn tab. */
export async function openGuide(kind, { bikes = [], prepare = async (_app) => {} } = {}) {
  const app = await renderApp({
    url: '/learn',
    async prepare(dependencies) {
      for (const bike of bikes) await dependencies.stores.bikes.save(bike);
      await prepare(dependencies);
    },
  });
  await press(GUIDE_TITLES[kind]);
  const getIncident = () => app.stores.incidents.getState().records[0];
  return { ...app, getIncident };
}
