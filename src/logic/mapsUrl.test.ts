import { createBikeShopSearchUrl, createRouteUrl } from './mapsUrl';

const DESTINATION = { lat: 35.5, lon: 139.25 };
const ANDROID = { OS: 'android', Version: 35 };

describe('createRouteUrl', () => {
  it('opens cycling directions in Google Maps on Android', () => {
    expect(createRouteUrl(DESTINATION, ANDROID)).toBe(
      'https://www.google.com/maps/dir/?api=1&destination=35.5,139.25&travelmode=bicycling',
    );
  });

  it.each(['18.4', '18.10.1', '26.0'])('opens cycling directions on iOS %s', (Version) => {
    expect(createRouteUrl(DESTINATION, { OS: 'ios', Version })).toBe(
      'https://maps.apple.com/directions?destination=35.5,139.25&mode=cycling',
    );
  });

  it.each(['16.4', '18.3.2'])('uses the older link format on iOS %s', (Version) => {
    expect(createRouteUrl(DESTINATION, { OS: 'ios', Version })).toBe(
      'https://maps.apple.com/?daddr=35.5,139.25',
    );
  });
});

describe('createBikeShopSearchUrl', () => {
  it('searches Apple Maps on iOS', () => {
    const url = createBikeShopSearchUrl(null, { OS: 'ios', Version: '26.0' });

    expect(decodeURI(url)).toBe('https://maps.apple.com/?q=自転車店');
  });

  it('adds the searched municipality to the query', () => {
    const municipality = { name: { ja: '府中市' }, prefectureName: { ja: '広島県' } };

    expect(decodeURI(createBikeShopSearchUrl(municipality, ANDROID))).toBe(
      'https://www.google.com/maps/search/?api=1&query=自転車店 広島県府中市',
    );
  });
});
