import { fireEvent, screen } from 'expo-router/testing-library';

import { flushPromises, press, pressInDialog, renderApp } from '../support/renderApp';
import { renderWithBike } from '../support/renderBikes';

const NO_INSURANCE = { insurer: '', policyNo: '', validUntil: null, claimsPhone: '' };

async function renderPoliceCard(overrides = {}) {
  const app = await renderWithBike(overrides);
  await press('Police card: Sample commuter');
  return app;
}

describe('the list', () => {
  test.each([
    ['2027-02-11', 'Insured'],
    ['2027-01-11', 'Expires soon'],
    ['2027-01-10', 'Expired'],
    [null, 'No insurance saved'],
  ])('on 2027-01-11, cover until %s reads "%s"', async (validUntil, expectedLabel) => {
    await renderWithBike({ insurance: { ...NO_INSURANCE, validUntil } });
    expect(screen.getByText(expectedLabel)).toBeVisible();
  });
});

describe('a double tap', () => {
  async function pressTwice(name) {
    const button = screen.getByRole('button', { name });
    fireEvent.press(button);
    fireEvent.press(button);
    await flushPromises();
  }

  test.each([/^Sample commuter/, /^Police card/, 'Add another bike'])(
    'on %s in the list opens one screen',
    async (name) => {
      await renderWithBike();
      await pressTwice(name);
      await press('Back');
      expect(screen).toHavePathname('/bikes');
    },
  );

  test.each(['Edit', 'Police card', 'View photo 1: Bike photos'])(
    'on %s in the details opens one screen',
    async (name) => {
      await renderWithBike({ photoNames: ['side.jpg'] });
      await press(/^Sample commuter/);
      await pressTwice(name);
      await press('Back');
      expect(screen).toHavePathname('/bike/sample-commuter');
    },
  );
});

describe('the details', () => {
  test('a bike without numbers leads to the field for them', async () => {
    await renderWithBike({ frameNo: '', antiTheftRegNo: '' });
    await press(/^Sample commuter/);
    await press('Add numbers');
    expect(screen.getByLabelText('Registration no.')).toHaveProp('autoFocus', true);
  });

  test('declining the deletion keeps the bike', async () => {
    const { stores } = await renderWithBike();
    await press(/^Sample commuter/);
    await press('Delete this bike');
    await pressInDialog('Keep it');
    expect(stores.bikes.getState().records).toHaveLength(1);
  });

  test.each(['/bike/missing', '/bike/missing/edit', '/bike/missing/police-card'])(
    '%s is not found',
    async (url) => {
      await renderApp({ url });
      expect(screen.getByText('Nothing here')).toBeVisible();
    },
  );
});

describe('the police card', () => {
  test('an English app labels the card in both languages', async () => {
    await renderPoliceCard();
    expect(screen.getByText('防犯登録番号 Registration no.')).toBeVisible();
    expect(screen.getByText('車体番号 Frame no.')).toBeVisible();
    expect(screen.getByText('Bridgestone TB1 · 紺 Navy')).toBeVisible();
  });

  test('an unknown number reads as not recorded', async () => {
    await renderPoliceCard({ frameNo: '' });
    expect(screen.getByText('未入力 Not recorded')).toBeVisible();
  });

  test('the screen stays awake only while the card is open', async () => {
    const { services } = await renderPoliceCard();
    expect(services.keepAwake.activeTags.size).toBe(1);
    await press('Back');
    expect(services.keepAwake.activeTags.size).toBe(0);
  });

  test('a number can be copied', async () => {
    const { services } = await renderPoliceCard();
    await press('Copy Frame no.');
    expect(services.clipboard.text).toBe('B4K123456');
    expect(screen.getByText('Copied')).toBeVisible();
  });

  test('a refused copy is reported', async () => {
    const { services } = await renderPoliceCard();
    services.clipboard.isFailing = true;
    await press('Copy Frame no.');
    expect(screen.getByText('Couldn’t copy. Please write it down.')).toBeVisible();
  });

  test('one tap dials the insurer', async () => {
    const { services } = await renderPoliceCard();
    await press('Call insurer');
    expect(services.links.openedUrls).toEqual(['tel:0120123456']);
  });

  test('there is no call button without a claims phone', async () => {
    await renderPoliceCard({ insurance: NO_INSURANCE });
    expect(screen.queryByRole('button', { name: 'Call insurer' })).toBeNull();
  });
});
