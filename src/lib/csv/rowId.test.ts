import { setTimeZone } from '@test/clock';
import type { DateOrder } from './dateText';
import { parseSessionsCsv } from './parseSessionsCsv';

const ID = '3f2b8c1e-5a47-4d09-9b6e-7c1d2e3f4a5b';
// Stored sessions hold derived ids, so this value must never change.
const DERIVED_ID = '37288053-49d8-8c48-a2a1-9cd5de4a3d5d';

function parseIds(lines: string[], dateOrder: DateOrder = 'dmy') {
  const text = ['id,plot,weed,start,minutes', ...lines].join('\n');
  return parseSessionsCsv(text, { dateOrder }).rows.map(({ id }) => id);
}

describe('a derived id', () => {
  it.each([',Path,Dock,03/04/2026,', '17,Path,Dock,03/04/2026,30'])(
    'is constant for %j',
    (line) => {
      expect(parseIds([line])).toEqual([DERIVED_ID]);
    },
  );

  it('does not depend on the time zone', () => {
    setTimeZone('Asia/Tokyo');
    expect(parseIds([',Path,Dock,03/04/2026,'])).toEqual([DERIVED_ID]);
  });

  it('does not depend on the date order', () => {
    expect(parseIds([',Path,Dock,03/04/2026,'], 'mdy')).toEqual([DERIVED_ID]);
  });

  it('does not change when an equal row above it is corrected', () => {
    const [id] = parseIds([',Path,Dock,03/04/2026,ages', ',Path,Dock,03/04/2026,30']);
    expect(parseIds([',Path,Dock,03/04/2026,90', ',Path,Dock,03/04/2026,30'])).toEqual([
      DERIVED_ID,
      id,
    ]);
  });

  it('is distinct for each of 20,000 equal rows', () => {
    expect(new Set(parseIds(Array(20_000).fill(',Path,Dock,03/04/2026,'))).size).toBe(20_000);
  });

  it('replaces a UUID that two different rows share', () => {
    expect(parseIds([`${ID},Path,Dock,03/04/2026,`, `${ID},Veg,Dock,03/04/2026,`])[0]).toBe(
      DERIVED_ID,
    );
  });

  it('does not replace a UUID that two equal rows share', () => {
    expect(parseIds(Array(2).fill(`${ID},Path,Dock,03/04/2026,`))).toEqual([ID, ID]);
  });
});
