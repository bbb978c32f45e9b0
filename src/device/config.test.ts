import { readConfig } from './config';

describe.each([
  ['EXPO_PUBLIC_MAPBOX_TOKEN', 'mapboxToken'],
  ['EXPO_PUBLIC_SHOP_REGISTRY_URL', 'shopRegistryUrl'],
  ['EXPO_PUBLIC_VIDEO_BASE_URL', 'videoBaseUrl'],
  ['EXPO_PUBLIC_INSURANCE_APPLICATION_URL', 'insuranceApplicationUrl'],
])('%s', (variableName, fieldName) => {
  afterEach(() => delete process.env[variableName]);

  it(`becomes ${fieldName}, without surrounding spaces`, () => {
    process.env[variableName] = ' value ';

    expect(readConfig()[fieldName]).toBe('value');
  });

  it('is null when blank', () => {
    process.env[variableName] = ' ';

    expect(readConfig()[fieldName]).toBeNull();
  });

  it('is null when unset', () => {
    expect(readConfig()[fieldName]).toBeNull();
  });
});
