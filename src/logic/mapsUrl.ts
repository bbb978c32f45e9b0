import type { Coordinates } from './geo';
import type { Municipality } from './municipality';

/** React Native's `Platform`, whose `Version` is a string such as "18.4.1" on iOS. */
type OperatingSystem = { OS: string; Version: string | number };

/** Apple Maps understands `/directions`, which has a cycling mode, from iOS 18.4. */
function hasUnifiedMapsUrls(version: string | number): boolean {
  const [major = 0, minor = 0] = String(version).split('.').map(Number);
  return major > 18 || (major === 18 && minor >= 4);
}

/** Returns a URL that opens directions to `destination` in the phone's maps app. */
export function createRouteUrl(destination: Coordinates, { OS, Version }: OperatingSystem): string {
  const coordinates = `${destination.lat},${destination.lon}`;
  if (OS !== 'ios') {
    return `https://www.google.com/maps/dir/?api=1&destination=${coordinates}&travelmode=bicycling`;
  }
  return hasUnifiedMapsUrls(Version)
    ? `https://maps.apple.com/directions?destination=${coordinates}&mode=cycling`
    : `https://maps.apple.com/?daddr=${coordinates}`;
}

/** Returns a URL that searches the phone's maps app for bike shops in `municipality`, or nearby. */
export function createBikeShopSearchUrl(
  municipality: Municipality | null,
  { OS }: OperatingSystem,
): string {
  // The query is Japanese in every language, as the shops' listings are.
  const query = municipality
    ? `自転車店 ${municipality.prefectureName.ja}${municipality.name.ja}`
    : '自転車店';
  const encodedQuery = encodeURIComponent(query);
  return OS === 'ios'
    ? `https://maps.apple.com/?q=${encodedQuery}`
    : `https://www.google.com/maps/search/?api=1&query=${encodedQuery}`;
}
