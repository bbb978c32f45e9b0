import { getLocales } from 'expo-localization';

import { createDeviceLocale } from './locale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

it('lists the language codes in order, skipping a locale without one', () => {
  getLocales.mockReturnValue([
    { languageCode: 'ja' },
    { languageCode: null },
    { languageCode: 'en' },
  ]);

  expect(createDeviceLocale().getLanguageCodes()).toEqual(['ja', 'en']);
});
