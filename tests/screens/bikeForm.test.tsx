import { act, screen } from 'expo-router/testing-library';

import { pickDate } from '../support/pickDate';
import { flushPromises, press, pressInDialog, typeText } from '../support/renderApp';
import { renderEditBikeForm, renderNewBikeForm } from '../support/renderBikes';

const getSavedBikes = ({ stores }) => stores.bikes.getState().records;

async function moveToBackground({ services }) {
  act(() => services.lifecycle.setForeground(false));
  await flushPromises();
}

describe('saving', () => {
  test('typed values are stored in their normalised form', async () => {
    const app = await renderNewBikeForm();
    await typeText('Nickname', ' 通勤用🚲 ');
    await typeText('Frame no.', 'ｂ４ｋ-123 456');
    await typeText('Registration no.', '世田谷　Ａ－１２３４５');
    await typeText('Claims phone', '０１２０－１２３－４５６');
    await press('Save');
    expect(getSavedBikes(app)).toMatchObject([
      {
        nickname: '通勤用🚲',
        frameNo: 'B4K123456',
        antiTheftRegNo: '世田谷 A-12345',
        insurance: { claimsPhone: '0120-123-456' },
      },
    ]);
  });

  test('a second bike joins the first in the list', async () => {
    await renderNewBikeForm();
    await typeText('Nickname', 'Commuter');
    await press('Save');
    await press('Add another bike');
    await typeText('Nickname', 'Shopper');
    await press('Save');
    expect(screen.getAllByRole('button', { name: /^Police card/ })).toHaveLength(2);
  });

  test.each([
    ['Nickname', '', 'Give your bike a name.'],
    ['Nickname', 'a'.repeat(41), 'Use 40 characters or fewer.'],
    ['Frame no.', 'B4K/123', 'Use only the letters A–Z and digits.'],
    ['Claims phone', '123-456', 'Enter one full phone number, with its area code.'],
  ])('%s "%s" shows its error', async (label, text, expectedMessage) => {
    await renderEditBikeForm();
    await typeText(label, text);
    await press('Save');
    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test('a failed save keeps the input on the screen', async () => {
    const { services } = await renderNewBikeForm();
    services.keyValueStore.isFull = true;
    await typeText('Nickname', 'Commuter');
    await press('Save');
    await pressInDialog('Cancel');
    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Commuter');
  });

  test('a swatch fills in the colour', async () => {
    await renderNewBikeForm();
    await press('Silver', 'radio');
    expect(screen.getByLabelText('Colour')).toHaveDisplayValue('Silver');
  });
});

describe('dates', () => {
  test('a picked day is the same in another time zone', async () => {
    const app = await renderNewBikeForm();
    await typeText('Nickname', 'Commuter');
    await pickDate('Purchased', '2025-04-01');
    await press('Save');
    app.services.clock.setUtcOffsetMinutes(-600);
    await press(/^Commuter/);
    expect(screen.getByText('Purchased 1 Apr 2025')).toBeVisible();
  });

  test('Done without a selection takes the day that the picker shows', async () => {
    await renderNewBikeForm();
    await press('Purchased: Not set');
    await press('Done');
    expect(screen.getByRole('button', { name: 'Purchased: 11 Jan 2027' })).toBeVisible();
  });

  test('a date can be cleared', async () => {
    const app = await renderEditBikeForm();
    await press('Clear Purchased');
    await press('Save');
    expect(getSavedBikes(app)[0].purchaseDate).toBeNull();
  });
});

describe('leaving', () => {
  test('an unchanged form closes without a dialog', async () => {
    await renderEditBikeForm();
    await press('Back');
    expect(screen).toHavePathname('/bike/sample-commuter');
  });

  test('Keep editing stays on the edited form', async () => {
    await renderEditBikeForm();
    await typeText('Colour', 'Red');
    await press('Back');
    await pressInDialog('Keep editing');
    expect(screen.getByLabelText('Colour')).toHaveDisplayValue('Red');
  });

  test('Discard returns to the unchanged bike', async () => {
    await renderEditBikeForm();
    await typeText('Colour', 'Red');
    await press('Back');
    await pressInDialog('Discard');
    expect(screen.getByText('Bridgestone TB1 · Navy')).toBeVisible();
  });
});

describe('drafts', () => {
  test.each([
    ['a new bike', renderNewBikeForm],
    ['an edited bike', renderEditBikeForm],
  ])('the input for %s survives the end of the process', async (_description, renderForm) => {
    const app = await renderForm();
    await typeText('Maker', 'Miyata');
    await moveToBackground(app);
    await app.relaunch('/bikes');
    await press('Continue editing');
    expect(screen.getByLabelText('Maker')).toHaveDisplayValue('Miyata');
  });

  test('leaving a resumed draft asks first', async () => {
    const app = await renderNewBikeForm();
    await typeText('Maker', 'Miyata');
    await moveToBackground(app);
    await app.relaunch('/bikes');
    await press('Continue editing');
    await press('Back');
    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  test('saving removes the draft', async () => {
    const app = await renderNewBikeForm();
    await typeText('Nickname', 'Commuter');
    await moveToBackground(app);
    await press('Save');
    expect(app.stores.bikes.drafts.getState().records).toEqual([]);
  });

  test('leaving after a cancelled photo request leaves no draft', async () => {
    const { services, stores } = await renderNewBikeForm();
    services.photos.selectionCount = 0;
    await press('Camera: Bike photos');
    await press('Back');
    expect(stores.bikes.drafts.getState().records).toEqual([]);
  });
});
