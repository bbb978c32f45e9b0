import { dependencies } from '../../package.json';
import generated from './generated/licenses.json';
import { getPackageLicenses } from './licenses';

it('lists every dependency in package.json (if not, run `npm run generate:licenses`)', () => {
  expect(getPackageLicenses().map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});

it('has a copyright notice for every package', () => {
  expect(getPackageLicenses().filter(({ text }) => !/copyright/i.test(text))).toEqual([]);
});

it('stays under 100 KB', () => {
  expect(Buffer.byteLength(JSON.stringify(generated))).toBeLessThan(100_000);
});
