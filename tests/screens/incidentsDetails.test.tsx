import { screen } from 'expo-router/testing-library';

import { openGuide } from '../support/incidents';
import { pickDate } from '../support/pickDate';
import { press, pressInDialog, typeText } from '../support/renderApp';

async function openDetails(kind) {
  const app = await openGuide(kind);
  await press(/^Details and photos/);
  return app;
}

describe('accident details', () => {
  test('start with the time at which the guide was opened', async () => {
    await openDetails('accident');
    expect(screen.getByText('11 Jan 2027, 09:00')).toBeVisible();
  });

  test.each([
    'Name',
    'Phone',
    'Address',
    'Number plate',
    'Insurer',
    'Place',
    'Report number',
    'Police station or box',
    'Notes',
  ])('%s is saved as it is typed', async (label) => {
    const { relaunch, getIncident } = await openDetails('accident');
    await typeText(label, '見本 １２３');
    await relaunch(`/incidents/${getIncident().id}/details`);
    expect(screen.getByLabelText(label)).toHaveDisplayValue('見本 １２３');
  });

  test('the name field keeps the keyboard suggestions for kanji input', async () => {
    await openDetails('accident');
    expect(screen.getByLabelText('Name')).not.toHaveProp('autoCorrect', false);
  });

  test('an incomplete phone number gets a message at its field', async () => {
    await openDetails('accident');
    await typeText('Phone', '090-12');
    expect(screen.getByText(/full phone number/)).toBeVisible();
  });

  test('a full-width phone number is valid', async () => {
    await openDetails('accident');
    await typeText('Phone', '０９０－１２３４－５６７８');
    expect(screen.queryByText(/full phone number/)).toBeNull();
  });

  test('a field at its length limit shows a message', async () => {
    await openDetails('accident');
    await typeText('Address', 'a'.repeat(200));
    expect(screen.getByText('That’s the limit of 200 characters.')).toBeVisible();
  });

  test('removing a witness keeps the others', async () => {
    const { getIncident } = await openDetails('accident');
    await press('Add a witness');
    await press('Add a witness');
    await typeText('Name of witness 1', 'Sato');
    await typeText('Name of witness 2', 'Suzuki');
    await press('Remove witness 1');
    await pressInDialog('Delete');
    expect(getIncident().witnesses).toMatchObject([{ name: 'Suzuki' }]);
  });

  test('a position recorded elsewhere can be removed', async () => {
    const { getIncident } = await openDetails('accident');
    await press('Remove position');
    await pressInDialog('Delete');
    expect(getIncident().position).toBeNull();
  });

  test('Retry saves text whose write failed', async () => {
    const { services, relaunch, getIncident } = await openDetails('accident');
    services.keyValueStore.isFull = true;
    await typeText('Notes', 'Green signal');
    services.keyValueStore.isFull = false;
    await press('Retry');
    await relaunch(`/incidents/${getIncident().id}/details`);
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Green signal');
  });
});

describe('photos', () => {
  test('a new photo is added to the incident', async () => {
    const { services, getIncident } = await openDetails('accident');
    await press('Camera: Photos');
    expect(getIncident().photoNames).toHaveLength(1);
    expect(getIncident().photoNames).toEqual([...services.photos.files.keys()]);
  });

  test('a refused camera permission offers the settings', async () => {
    const { services } = await openDetails('accident');
    services.photos.isCameraDenied = true;
    await press('Camera: Photos');
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
  });
});

describe('theft details', () => {
  test('become the Japanese statement on the police card', async () => {
    await openDetails('theft');
    await pickDate('When it was parked', '2027-01-10T18:30');
    await typeText('Place', '三軒茶屋駅前');
    await press('Locked', 'radio');
    await press('Back');
    await press(/^Police card/);

    expect(screen.getByText('2027年1月10日 18:30頃に駐輪しました。')).toBeVisible();
    expect(screen.getByText('駐輪した場所は「三軒茶屋駅前」です。')).toBeVisible();
    expect(screen.getByText('鍵はかけていました。')).toBeVisible();
  });

  test('parking after the discovery gets a message at the field', async () => {
    await openDetails('theft');
    await pickDate('When it was parked', '2027-01-11T18:30');
    expect(screen.getByText(/This is before you parked/)).toBeVisible();
  });
});
