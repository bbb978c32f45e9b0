import { PREFECTURES } from './municipalities';

const municipalities = PREFECTURES.flatMap((prefecture) => prefecture.municipalities);

describe('bundled municipalities', () => {
  it('has all 1,741', () => {
    expect(new Set(municipalities.map(({ code }) => code)).size).toBe(1741);
  });

  it('has at least 1,725 distinct centres', () => {
    const centres = new Set(municipalities.map(({ lat, lon }) => `${lat},${lon}`));

    expect(centres.size).toBeGreaterThanOrEqual(1725);
  });

  it('has every centre within the extent of Japan', () => {
    const outliers = municipalities.filter(
      ({ lat, lon }) => lat < 24 || lat > 46 || lon < 122 || lon > 146,
    );

    expect(outliers).toEqual([]);
  });
});
