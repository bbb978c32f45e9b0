import { MAX_REPLY_BYTES, MAX_SHOP_COUNT, parseRegistryReply } from './registryReply';

const RECORD = {
  id: 's-1042',
  name: 'Green Wheel Cycles',
  address: '1-2-3 Chuo, Sample City',
  phone: '03-1234-5678',
  hours: '09:00-18:00',
  lat: 35.6812,
  lon: 139.7671,
};

function parseRecords(records) {
  return parseRegistryReply(JSON.stringify(records));
}

describe('parseRegistryReply', () => {
  it('maps a record and drops its unknown fields', async () => {
    expect(await parseRecords([{ ...RECORD, fax: '03-1234-5679' }])).toEqual([RECORD]);
  });

  it.each([
    ['id', 7, '7'],
    ['name', 'ｻﾝﾌﾟﾙ輪業　本店', 'サンプル輪業 本店'],
    ['address', '見本町１－２－３', '見本町1-2-3'],
    ['phone', 312345678, '312345678'],
    ['hours', '１０：００～１９：００', '10:00～19:00'],
    ['lat', '35.6812', 35.6812],
    ['lon', '１３９．７６７１', 139.7671],
  ])('maps the %s %p to %p', async (field, value, expected) => {
    expect((await parseRecords([{ ...RECORD, [field]: value }]))[0][field]).toBe(expected);
  });

  it('lets other work run during a large reply', async () => {
    const otherWork = jest.fn();
    setTimeout(otherWork, 0);

    await parseRecords(Array.from({ length: 1000 }, (_, id) => ({ ...RECORD, id })));

    expect(otherWork).toHaveBeenCalled();
  });

  it('ignores a byte order mark', async () => {
    expect(await parseRegistryReply(`\uFEFF${JSON.stringify([RECORD])}`)).toEqual([RECORD]);
  });

  it.each([
    ['structured', { monday: '09:00-18:00' }],
    ['overlong', 'a'.repeat(201)],
  ])('keeps a record without its hours when they are %s', async (_description, hours) => {
    expect(await parseRecords([{ ...RECORD, hours }])).toEqual([{ ...RECORD, hours: '' }]);
  });

  it('maps a missing address, phone or hours to empty text', async () => {
    const [shop] = await parseRecords([{ ...RECORD, address: undefined, phone: null, hours: ' ' }]);

    expect(shop).toMatchObject({ address: '', phone: '', hours: '' });
  });

  it.each([
    ['is null', null],
    ['has a blank name', { ...RECORD, id: 'other', name: ' ' }],
    ['has an overlong name', { ...RECORD, id: 'other', name: 'a'.repeat(101) }],
    ['has no coordinates', { ...RECORD, id: 'other', lat: null, lon: '' }],
    ['has swapped coordinates', { ...RECORD, id: 'other', lat: RECORD.lon, lon: RECORD.lat }],
    ['repeats an ID', { ...RECORD, name: 'Duplicate' }],
  ])('skips a record that %s', async (_description, record) => {
    expect(await parseRecords([RECORD, record])).toEqual([RECORD]);
  });

  it.each([
    ['an HTML page', 'malformed', '<!doctype html>'],
    ['truncated JSON', 'malformed', JSON.stringify([RECORD]).slice(0, -5)],
    ['an object', 'malformed', '{"error":"maintenance"}'],
    ['only malformed records', 'malformed', '[{"id":"s-1"}]'],
    ['an empty list', 'empty', '[]'],
    ['too many records', 'oversized', JSON.stringify(Array(MAX_SHOP_COUNT + 1).fill({}))],
    ['too many bytes', 'oversized', `["${'店'.repeat(MAX_REPLY_BYTES / 3)}"]`],
  ])('rejects %s as %s', async (_description, failure, body) => {
    await expect(parseRegistryReply(body)).rejects.toMatchObject({ failure });
  });
});
