import { launchStores } from '../../tests/support/launchStores';

async function launchWithAnswer() {
  const app = await launchStores();
  await app.stores.checks.draft.updateResult(3, { status: 'repair', note: ' Wobbles ' });
  return { ...app, checks: app.stores.checks };
}

it('saves the draft with the current time and a trimmed note', async () => {
  const { checks, relaunch } = await launchWithAnswer();
  await checks.saveDraft(null);

  const [check] = (await relaunch()).stores.checks.getState().records;
  expect(check?.date).toBe('2027-01-11T00:00:00.000Z');
  expect(check?.results[2]).toEqual({ itemId: 3, status: 'repair', note: 'Wobbles' });
});

it('starts an empty draft after a save', async () => {
  const { checks } = await launchWithAnswer();
  await checks.saveDraft(null);
  expect(checks.draft.getState().results[2]?.status).toBe('unchecked');
});

it('does not save a draft without answers', async () => {
  const { stores } = await launchStores();
  expect(await stores.checks.saveDraft(null)).toBeNull();
});

it('stores one check for two concurrent saves', async () => {
  const { checks } = await launchWithAnswer();
  await Promise.all([checks.saveDraft(null), checks.saveDraft(null)]);
  expect(checks.getState().records).toHaveLength(1);
});

it('drops the draft when the process ended between the two writes of a save', async () => {
  const { checks, services, relaunch } = await launchWithAnswer();
  const storedDraft = services.keyValueStore.values.get('checkDraft');
  await checks.saveDraft(null);
  await services.keyValueStore.set('checkDraft', String(storedDraft));

  const { stores } = await relaunch();
  expect(stores.checks.draft.getState().results[2]?.status).toBe('unchecked');
});
