import { screen } from 'expo-router/testing-library';

import { getSafetyTip } from '@/data/safetyTips';
import { DAY_MS } from '@/logic/time';

import { loadSampleBikes } from '../../dev/samples/bikes';
import { createSampleCheck, loadSampleChecks } from '../../dev/samples/checks';
import { press, renderApp } from '../support/renderApp';

function renderWithCheck(ageDays: number) {
  return renderApp({
    async prepare({ services, stores }) {
      const timeMs = services.clock.now() - ageDays * DAY_MS;
      await stores.checks.save(createSampleCheck({ id: 'last', timeMs }));
    },
  });
}

it('leads to an open incident', async () => {
  const { stores } = await renderApp({
    prepare: async (app) => void app.stores.incidents.create('theft', []),
  });
  await press(/theft checklist is still open/);
  expect(screen).toHavePathname(`/incidents/${stores.incidents.getState().records[0]?.id}`);
});

it('leads to the check with an unrepaired fault', async () => {
  await renderApp({ prepare: loadSampleChecks });
  await press(/1 part needs repair/);
  expect(screen).toHavePathname('/checks/sample-check-1');
});

it('leads to the bike whose insurance is expiring', async () => {
  await renderApp({ prepare: loadSampleBikes });
  await press(/insurance ends on 23 Jan/);
  expect(screen).toHavePathname('/bike/sample-shopper');
});

it('leads to the checklist on a fresh install', async () => {
  await renderApp();
  await press(/first bike check/);
  expect(screen).toHavePathname('/check');
});

it('leads to the checklist when the last check is overdue', async () => {
  await renderWithCheck(34);
  await press(/34 days ago/);
  expect(screen).toHavePathname('/check');
});

it('leads from the day’s safety tip to Learn', async () => {
  const { services } = await renderWithCheck(1);
  await press(getSafetyTip(services.clock.now() / DAY_MS).en);
  expect(screen).toHavePathname('/learn');
});
