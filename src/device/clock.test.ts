import { createDeviceClock } from './clock';

// jest.config.js sets the time zone to America/Los_Angeles.
it.each([
  ['2026-01-15T12:00:00Z', -480],
  ['2026-07-15T12:00:00Z', -420],
])('reports the UTC offset at %s as %i minutes', (timestamp, expectedMinutes) => {
  expect(createDeviceClock().getUtcOffsetMinutes(Date.parse(timestamp))).toBe(expectedMinutes);
});
