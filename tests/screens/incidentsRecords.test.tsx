import { act, screen } from 'expo-router/testing-library';

import { commuter, openGuide, shopper } from '../support/incidents';
import { press, pressInDialog, renderApp, typeText } from '../support/renderApp';

describe('the bike of an incident', () => {
  test('is asked for when several are saved', async () => {
    await openGuide('theft', { bikes: [commuter, shopper] });
    await press('Sample shopper');
    expect(screen.getByText('P9C654321')).toBeVisible();
  });

  test('can be changed', async () => {
    await openGuide('theft', { bikes: [commuter, shopper] });
    await press('Sample shopper');
    await press('Change bike');
    await press('Sample commuter');
    expect(screen.getByText('B4K123456')).toBeVisible();
  });

  test('can be unlinked when the only saved bike is not the missing one', async () => {
    const { getIncident } = await openGuide('theft', { bikes: [commuter] });
    await press('Change bike');
    await press('None of these');
    expect(getIncident().bike).toBeNull();
  });

  test('is not needed to tick steps', async () => {
    await openGuide('theft');
    await press('Look around nearby', 'checkbox');
    expect(screen.getByText('1 of 8')).toBeVisible();
  });

  test('can be added from the guide', async () => {
    await openGuide('theft');
    await press('Add your bike');
    expect(screen).toHavePathname('/bike/new');
  });

  test('can be given a missing number from the guide', async () => {
    await openGuide('theft', { bikes: [{ ...commuter, frameNo: '' }] });
    await press('Add numbers');
    await typeText('Frame no.', 'NEW123');
    await press('Save');
    expect(screen.getByText('NEW123')).toBeVisible();
  });

  test('keeps its details after the bike is deleted', async () => {
    const { stores, relaunch, getIncident } = await openGuide('theft', { bikes: [commuter] });
    await act(() => stores.bikes.remove(commuter.id));
    await relaunch(`/incidents/${getIncident().id}`);
    expect(screen.getByText('B4K123456')).toBeVisible();
  });
});

describe('incidents', () => {
  test('an open incident is listed on Learn with its next step', async () => {
    await openGuide('theft');
    await press('Back');
    expect(screen.getByText('Next: Check if the city removed it')).toBeVisible();
  });

  test('a closed incident moves to the Closed list', async () => {
    await openGuide('theft');
    await press('Close incident');
    await press(/^Incident records/);
    expect(screen.getByRole('heading', { name: 'Closed' })).toBeVisible();
    expect(screen.queryByRole('heading', { name: 'Open' })).toBeNull();
  });

  test('a closed incident can be reopened', async () => {
    const { getIncident } = await openGuide('theft');
    await press('Close incident');
    await press(/^Incident records/);
    await press(/^Theft/);
    await press('Reopen');
    expect(getIncident().closed).toBe(false);
  });

  test('another record starts with no step ticked', async () => {
    const { stores } = await openGuide('theft');
    await press('Look around nearby', 'checkbox');
    await press('Start another record');
    expect(screen.getByText('0 of 8')).toBeVisible();
    expect(stores.incidents.getState().records).toHaveLength(2);
  });

  test('a deleted incident is gone after a restart', async () => {
    const { relaunch } = await openGuide('theft');
    await press('Delete incident');
    await pressInDialog('Delete');
    await relaunch('/incidents');
    expect(screen.getByText('No incidents')).toBeVisible();
  });

  test('cancelling the deletion keeps the incident', async () => {
    const { getIncident } = await openGuide('theft');
    await press('Delete incident');
    await pressInDialog('Keep it');
    expect(getIncident()).toBeDefined();
  });

  test.each(['', '/details', '/police-card'])('/incidents/unknown%s is not found', async (path) => {
    await renderApp({ url: `/incidents/unknown${path}` });
    expect(screen.getByText('Nothing here')).toBeVisible();
  });
});

describe('sharing a PDF', () => {
  test('names the file by kind and date', async () => {
    const { services } = await openGuide('theft');
    await press('Share as PDF');
    expect(services.pdf.sharedDocuments).toMatchObject([
      { fileName: 'chirin-theft-2027-01-11.pdf' },
    ]);
  });

  test('embeds the stolen bike’s photos whose files exist', async () => {
    const { services } = await openGuide('theft', {
      bikes: [{ ...commuter, photoNames: ['stored.jpg', 'missing.jpg'] }],
      prepare: ({ services }) => services.photos.writeBytes('stored.jpg', Uint8Array.of(1, 2, 3)),
    });
    await press('Share as PDF');
    expect(services.pdf.sharedDocuments[0].html.match(/data:image[^"]*/g)).toEqual([
      'data:image/jpeg;base64,AQID',
    ]);
  });

  test('reports a failure', async () => {
    const { services } = await openGuide('theft');
    services.pdf.isFailing = true;
    await press('Share as PDF');
    expect(screen.getByText('Couldn’t make the PDF')).toBeVisible();
  });
});
