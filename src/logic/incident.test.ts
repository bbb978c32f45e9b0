import { createIncident, incidentSchema, isIncidentBlank } from './incident';

const NOW_MS = Date.parse('2027-01-10T16:30:00Z');

test.each(['accident', 'theft'])('a new %s satisfies the schema', (kind) => {
  const incident = createIncident(kind, NOW_MS, 540);
  expect(incidentSchema.parse(incident)).toEqual(incident);
});

test('an accident starts at the phone’s wall-clock time', () => {
  expect(createIncident('accident', NOW_MS, 540).occurredAt).toBe('2027-01-11T01:30');
});

test.each(['2027-01-11T01:30Z', '2027-02-30T01:30', '2027-01-11'])(
  'the schema rejects the wall-clock time %s',
  (occurredAt) => {
    const incident = { ...createIncident('accident', NOW_MS, 540), occurredAt };
    expect(incidentSchema.safeParse(incident).success).toBe(false);
  },
);

test.each(['accident', 'theft'])('a new %s is blank', (kind) => {
  expect(isIncidentBlank(createIncident(kind, NOW_MS, 540))).toBe(true);
});

test.each([
  ['accident', { photoNames: ['scene.jpg'] }],
  ['accident', { otherParty: { name: 'Sato' } }],
  ['theft', { lockStatus: 'unknown' }],
])('the %s with %j is not blank', (kind, changes) => {
  expect(isIncidentBlank({ ...createIncident(kind, NOW_MS, 540), ...changes })).toBe(false);
});
