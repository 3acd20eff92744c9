import Papa from 'papaparse';
import { buildSession } from '@test/builders';
import { setTimeZone } from '@test/clock';
import {
  formatDetailedSessionsCsv,
  formatSessionsCsv,
  getCsvFileName,
  hasDetailedFields,
} from './formatSessionsCsv';
import type { Session } from '../sessions/session';

const HEADER =
  '"id","plot","weed_type","method","start","end","duration_minutes","notes","photo_count"';

function exportRecords(...sessions: Session[]) {
  const options = { header: true, skipEmptyLines: true };
  return Papa.parse<Record<string, string>>(formatSessionsCsv(sessions), options).data;
}

describe('formatSessionsCsv', () => {
  it('writes a header and a row of quoted fields, each ending in CRLF', () => {
    const session = buildSession({
      id: 'a1',
      method: 'manual_pulling',
      notes: 'Dry soil',
      photoKinds: ['before', 'after'],
    });
    expect(formatSessionsCsv([session])).toBe(
      `\ufeff${HEADER}\r\n` +
        '"a1","Bed 3","Bindweed","manual_pulling","2027-06-18T09:00:00+01:00","2027-06-18T10:25:00+01:00","85","Dry soil","2"\r\n',
    );
  });

  it('writes only the header when there are no sessions', () => {
    expect(formatSessionsCsv([])).toBe(`\ufeff${HEADER}\r\n`);
  });

  it('starts with the UTF-8 BOM', () => {
    const bytes = Buffer.from(formatSessionsCsv([buildSession({ weedType: 'スギナ' })]));
    expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  it('writes quoted empty end and duration fields for a session in progress', () => {
    expect(formatSessionsCsv([buildSession({ endAt: null })])).toContain(
      '"2027-06-18T09:00:00+01:00","","","","0"',
    );
  });

  it('keeps the order of sessions', () => {
    const records = exportRecords(
      buildSession({ plot: 'B', startAt: '2027-06-02T09:00Z' }),
      buildSession({ plot: 'C', startAt: '2027-06-03T09:00Z' }),
      buildSession({ plot: 'A', startAt: '2027-06-01T09:00Z' }),
    );
    expect(records.map(({ plot }) => plot)).toEqual(['B', 'C', 'A']);
  });

  it('keeps commas, quotes and line breaks in one field', () => {
    expect(formatSessionsCsv([buildSession({ notes: 'dock, "big"\nroots' })])).toContain(
      '"85","dock, ""big""\nroots","0"\r\n',
    );
  });

  it.each([
    ['=1+1', "'=1+1"],
    ['+1', "'+1"],
    ['- dock\n- nettle', "'- dock\n- nettle"],
    ['@home', "'@home"],
    ['\tdock', "'\tdock"],
    ['\ndock', "'\ndock"],
    ['\rdock', "'\rdock"],
    ["'=1", "''=1"],
  ])('escapes notes %j as %j', (notes, expectedNotes) => {
    expect(exportRecords(buildSession({ notes }))).toMatchObject([{ notes: expectedNotes }]);
  });

  it.each(['pH = 6', 'dock\n=1'])('does not escape notes %j', (notes) => {
    expect(exportRecords(buildSession({ notes }))).toMatchObject([{ notes }]);
  });

  it.each([
    '007',
    '3-4',
    '(3)',
    "'Tis",
    '3.10',
    '1/2',
    '2E3',
    '20%',
    '£5',
    '9:30 pm',
    'May 3',
    'TRUE',
    '123456789012',
  ])('escapes the plot %j', (plot) => {
    expect(exportRecords(buildSession({ plot }))).toMatchObject([{ plot: `'${plot}` }]);
  });

  it.each(['3', '0', '120', '3a', 'E5', 'Bed 3-4', '3 sisters', 'May', 'Mayweed 2'])(
    'does not escape the plot %j',
    (plot) => {
      expect(exportRecords(buildSession({ plot }))).toMatchObject([{ plot }]);
    },
  );

  it('escapes formulas in plot and weedType', () => {
    expect(exportRecords(buildSession({ plot: '=A1', weedType: '@dock' }))).toMatchObject([
      { plot: "'=A1", weed_type: "'@dock" },
    ]);
  });

  it('writes the offset in force at each instant', () => {
    const session = buildSession({ startAt: '2027-10-31T00:30Z', endAt: '2027-10-31T01:15Z' });
    expect(exportRecords(session)).toMatchObject([
      {
        start: '2027-10-31T01:30:00+01:00',
        end: '2027-10-31T01:15:00+00:00',
        duration_minutes: '45',
      },
    ]);
  });

  it.each([
    ['America/Los_Angeles', '2027-06-18T01:00:00-07:00'],
    ['America/St_Johns', '2027-06-18T05:30:00-02:30'],
    ['Asia/Kathmandu', '2027-06-18T13:45:00+05:45'],
  ])('writes local time in %s', (timeZone, expectedStart) => {
    setTimeZone(timeZone);
    expect(exportRecords(buildSession())).toMatchObject([{ start: expectedStart }]);
  });
});

describe('formatDetailedSessionsCsv', () => {
  it('appends five columns to the standard nine', () => {
    const session = buildSession({
      id: 'a1',
      method: 'herbicide',
      endAt: null,
      isUntimed: true,
      peopleCount: 3,
      herbicideProduct: 'Vinegar',
      herbicideRate: '20%',
      treatedArea: '12 m²',
    });
    expect(formatDetailedSessionsCsv([session])).toBe(
      `\ufeff${HEADER},"people","herbicide_product","herbicide_rate","treated_area","untimed"\r\n` +
        `"a1","Bed 3","Bindweed","herbicide","2027-06-18T09:00:00+01:00","","","","0","3","Vinegar","'20%","12 m²","true"\r\n`,
    );
  });
});

describe('hasDetailedFields', () => {
  it.each<Partial<Session>>([
    { peopleCount: 2 },
    { herbicideProduct: 'Vinegar' },
    { herbicideRate: '20%' },
    { treatedArea: '12 m²' },
    { endAt: null, isUntimed: true },
  ])('is true for %j', (overrides) => {
    expect(hasDetailedFields(buildSession(overrides))).toBe(true);
  });

  it('is false for a session in progress with default values', () => {
    expect(hasDetailedFields(buildSession({ endAt: null }))).toBe(false);
  });
});

describe('getCsvFileName', () => {
  it.each([
    ['Europe/London', 'weeding-sessions-2027-06-19.csv'],
    ['America/Los_Angeles', 'weeding-sessions-2027-06-18.csv'],
  ])('uses the local date in %s', (timeZone, expectedFileName) => {
    setTimeZone(timeZone);
    expect(getCsvFileName(new Date('2027-06-18T23:30Z'))).toBe(expectedFileName);
  });
});
