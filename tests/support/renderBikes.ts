import { createFakeServices } from '../../dev/fakes';
import { createSampleBikes } from '../../dev/samples/bikes';
import { press, renderApp } from './renderApp';

/** Renders the My Bike tab with the sample commuter, changed by `overrides`, as the only bike. */
export async function renderWithBike(overrides = {}) {
  const services = createFakeServices();
  const [bike] = createSampleBikes(services.clock.now());
  return renderApp({
    url: '/bikes',
    services,
    prepare: ({ stores }) => stores.bikes.save({ ...bike, ...overrides }),
  });
}

export async function renderNewBikeForm() {
  const app = await renderApp({ url: '/bikes' });
  await press('Add your bike');
  return app;
}

export async function renderEditBikeForm() {
  const app = await renderWithBike();
  await press(/^Sample commuter/);
  await press('Edit');
  return app;
}
