import { act, screen } from 'expo-router/testing-library';

import { CHECK_ITEM_COUNT } from '@/logic/check';
import { NEXT_ITEM_DELAY_MS } from '@/screens/check/CheckItemScreen';

import { loadSampleBikes } from '../../dev/samples/bikes';
import { loadSampleChecks } from '../../dev/samples/checks';
import { advanceTimers, press, pressInDialog, renderApp, typeText } from '../support/renderApp';

async function answerItem(answer: string) {
  await press(answer, 'radio');
  await advanceTimers(NEXT_ITEM_DELAY_MS);
}

function renderWithFault(itemId: number) {
  return renderApp({
    url: '/check',
    prepare: async ({ stores }) => {
      await stores.checks.draft.updateResult(itemId, { status: 'repair' });
    },
  });
}

function renderWithSamples(url: string) {
  return renderApp({
    url,
    async prepare(app) {
      await loadSampleBikes(app);
      await loadSampleChecks(app);
    },
  });
}

describe('a check in progress', () => {
  it('moves to the next unchecked item after an answer', async () => {
    await renderWithFault(2);
    await press('Continue');
    await answerItem('OK');
    expect(screen.getByRole('heading', { name: 'Wheels' })).toBeOnTheScreen();
  });

  it('answers only one item on a double tap', async () => {
    const { stores } = await renderApp({ url: '/checks/item/1' });
    await press('OK', 'radio');
    await answerItem('OK');
    expect(stores.checks.draft.getState().results[1]?.status).toBe('unchecked');
  });

  it('returns to the list after the last answer', async () => {
    await renderApp({ url: '/check' });
    await press('Start the check');
    for (let index = 0; index < CHECK_ITEM_COUNT; index += 1) await answerItem('OK');
    expect(screen.getByText('11 of 11')).toBeOnTheScreen();
  });

  it('keeps an answer across a restart', async () => {
    const { relaunch } = await renderApp({ url: '/checks/item/1' });
    await answerItem('OK');
    await relaunch('/check');
    expect(screen.getByRole('button', { name: 'Brakes, OK' })).toBeOnTheScreen();
  });

  it('keeps the note of an unanswered item across a restart', async () => {
    const { relaunch } = await renderApp({ url: '/checks/item/1' });
    await typeText('Note (optional)', 'Squeaks');
    await relaunch('/checks/item/1');
    expect(screen.getByDisplayValue('Squeaks')).toBeOnTheScreen();
  });

  it('stays on the item when its answer cannot be stored', async () => {
    const { services } = await renderApp({ url: '/checks/item/1' });
    services.keyValueStore.isFull = true;
    await press('OK', 'radio');
    await pressInDialog('Cancel');
    await advanceTimers(NEXT_ITEM_DELAY_MS);
    expect(screen.getByRole('heading', { name: 'Brakes' })).toBeOnTheScreen();
  });

  it('keeps its answers when the save fails', async () => {
    const { services } = await renderWithFault(3);
    services.keyValueStore.isFull = true;
    await press('Save check');
    await pressInDialog('Cancel');
    expect(screen.getByRole('button', { name: 'Wheels, Needs repair' })).toBeOnTheScreen();
  });

  it('is cleared by Start again', async () => {
    await renderWithFault(3);
    await press('Start again');
    await pressInDialog('Clear answers');
    expect(screen.getAllByText('Unchecked')).toHaveLength(CHECK_ITEM_COUNT);
  });

  it('keeps the chosen bike after Start again', async () => {
    const { stores } = await renderWithSamples('/check');
    await act(() => stores.checks.draft.selectBike('sample-shopper'));
    await act(() => stores.checks.draft.updateResult(1, { status: 'ok' }));
    await press('Start again');
    await pressInDialog('Clear answers');
    expect(screen.getByText('Sample shopper')).toBeOnTheScreen();
  });

  it('is saved for the chosen bike', async () => {
    const { stores } = await renderWithSamples('/check');
    await press('Change bike');
    await press('Sample shopper');
    await press('Start the check');
    await answerItem('OK');
    await press('Back');
    await press('Save check');
    expect(stores.checks.getState().records[0]?.bike?.nickname).toBe('Sample shopper');
  });

  it('labels the points for child seats and e-assist bikes', async () => {
    await renderApp({ url: '/checks/item/11' });
    expect(screen.getByText('With a child seat')).toBeOnTheScreen();
    expect(screen.getByText('On an e-assist bike')).toBeOnTheScreen();
  });
});

describe('the shop prompt', () => {
  it.each([
    [1, 'Don’t ride it to the shop'],
    [2, 'Don’t ride it to the shop'],
    [10, 'Take it to a bike shop'],
  ])('for item %i says "%s"', async (itemId, expectedTitle) => {
    await renderWithFault(itemId);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('disappears once the check is marked as repaired', async () => {
    await renderWithSamples('/checks/sample-check-1');
    await press('Mark as repaired');
    await pressInDialog('Yes, repaired');
    expect(screen.queryByText('Find a certified shop')).toBeNull();
  });
});

describe('saved checks', () => {
  it('are listed newest first', async () => {
    await renderWithSamples('/checks');
    const dates = screen.getAllByText(/ 202\d$/).map((element) => element.props.children);
    expect(dates).toEqual(['8 Jan 2027', '8 Dec 2026', '1 Nov 2026']);
  });

  it('open with their notes', async () => {
    await renderWithSamples('/checks');
    await press(/8 Jan 2027/);
    expect(screen.getByText('Sample note: skips in third gear')).toBeOnTheScreen();
  });

  it('leave the list when deleted', async () => {
    await renderWithSamples('/checks');
    await press(/8 Jan 2027/);
    await press('Delete this check');
    await pressInDialog('Delete');
    expect(screen.getAllByText(/ 202\d$/)).toHaveLength(2);
  });

  it('name their bike after it is deleted', async () => {
    const { stores, relaunch } = await renderWithSamples('/checks');
    await act(() => stores.bikes.remove('sample-commuter'));
    await relaunch('/checks/sample-check-2');
    expect(screen.getByText(/Sample commuter/)).toBeOnTheScreen();
  });

  it('have an empty state that leads to the checklist', async () => {
    await renderApp({ url: '/checks' });
    await press('Go to the checklist');
    expect(screen).toHavePathname('/check');
  });
});

it.each(['/checks/missing', '/checks/item/12'])('shows the not-found screen at %s', async (url) => {
  await renderApp({ url });
  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});
