import { buildSession } from '@test/builders';
import {
  buildExportOptions,
  buildSelection,
  findImageSources,
  findSection,
  readTable,
  readText,
  readTotals,
} from '@test/reportExports';
import { formatReportHtml, type ReportDocument } from './formatReportHtml';
import { findPhotoPairs } from './photoPairs';
import type { Session } from '../sessions/session';

type SessionOverrides = Parameters<typeof buildSession>[0];

const PAIR: SessionOverrides = { photoKinds: ['before', 'after'] };

function formatHtml(sessions: Session[], overrides: Partial<ReportDocument> = {}) {
  const options = buildExportOptions(sessions);
  const photos = sessions.flatMap((session) => session.photos);
  return formatReportHtml({
    ...options,
    photoPairs: findPhotoPairs(options.selection.sessions),
    encodedPhotos: new Map(photos.map(({ fileUri }) => [fileUri, '/9j/'])),
    usesCssMargins: true,
    createdAt: new Date(),
    ...overrides,
  });
}

/** The plots are "Bed 1", the newest, to "Bed <sessionCount>". Each session takes 85 minutes. */
function buildSessions(sessionCount: number, overrides?: SessionOverrides) {
  return Array.from({ length: sessionCount }, (_, index) =>
    buildSession({
      plot: `Bed ${index + 1}`,
      startAt: new Date(Date.UTC(2027, 5, 18, -index)).toISOString(),
      ...overrides,
    }),
  );
}

describe('header', () => {
  it('has the period as its title', () => {
    expect(formatHtml([buildSession()])).toContain('<h1>Apr – Jun 2027</h1>');
  });

  it('states the creation date, the subject and the date range', () => {
    const selection = buildSelection([buildSession()], { subject: 'Bed 3' });

    expect(readText(formatHtml([], { selection }))).toContain(
      'Created 19 June 2027 Weeding report · Bed 3 Apr – Jun 2027 1 April 2027 – 30 June 2027',
    );
  });

  it('does not repeat a date range that is the title', () => {
    const periodLabel = '1 April 2027 – 30 June 2027';
    const selection = buildSelection([buildSession()], { periodLabel });

    expect(readText(formatHtml([], { selection })).match(/1 April 2027/g)).toHaveLength(1);
  });
});

describe('page rule', () => {
  it('sets the paper size and the margin', () => {
    const markup = formatHtml([buildSession()], { paperSize: { width: 612, height: 792 } });

    expect(markup).toMatch(/@page {\s+size: 612pt 792pt;\s+margin: 42pt;/);
  });

  it('is omitted when usesCssMargins is false', () => {
    expect(formatHtml([buildSession()], { usesCssMargins: false })).not.toContain('@page');
  });
});

describe('totals', () => {
  it('omit person-hours when they equal the time', () => {
    expect(readTotals(formatHtml(buildSessions(2)))).toEqual({
      Time: '2 h 50 min',
      Sessions: '2',
      Plots: '2',
    });
  });

  it('include person-hours when a session has several people', () => {
    expect(readTotals(formatHtml([buildSession({ peopleCount: 3 })]))).toMatchObject({
      'Person-hours': '4 h 15 min',
    });
  });

  it('state the number of sessions without a duration', () => {
    const sessions = [
      buildSession({ endAt: null }),
      buildSession({ endAt: null, isUntimed: true }),
    ];

    expect(readText(formatHtml(sessions))).toContain(
      'Time leaves out 2 sessions in progress or not timed.',
    );
  });

  it('cover the sessions beyond the row limit', () => {
    expect(readTotals(formatHtml(buildSessions(1001)))).toEqual({
      Time: '1,418 h 5 min',
      Sessions: '1,001',
      Plots: '1,001',
    });
  });
});

describe('rankings', () => {
  const sessions = [
    buildSession({ plot: 'Patio', method: 'manual_pulling' }),
    buildSession(),
    buildSession(),
  ];

  it('order the plots by time', () => {
    expect(readTable(formatHtml(sessions), 'Time by plot')).toMatchObject([
      { Plot: 'Bed 3', Sessions: '2', Time: '2 h 50 min' },
      { Plot: 'Patio', Sessions: '1', Time: '1 h 25 min' },
    ]);
  });

  it('scale each bar to the longest time', () => {
    const section = findSection(formatHtml(sessions), 'Time by plot');

    expect(section.match(/\d+\.\d%/g)).toEqual(['100.0%', '50.0%']);
  });

  it('draw an empty bar when no session has a duration', () => {
    expect(formatHtml([buildSession({ endAt: null })])).toContain('width: 0.0%');
  });

  it('use the method labels', () => {
    expect(readTable(formatHtml(sessions), 'Time by method')).toMatchObject([
      { Method: 'Hoeing' },
      { Method: 'Manual pulling' },
    ]);
  });

  it('omit a ranking of one weed', () => {
    expect(findSection(formatHtml(sessions), 'Time by weed')).toBe('');
  });

  it('state that several weeds in a session exceed the total', () => {
    const markup = formatHtml([buildSession({ weedType: 'Dock, Nettle' })]);

    expect(findSection(markup, 'Time by weed')).toContain('add up to more than the total');
  });

  it('state the number of plots beyond the row limit', () => {
    expect(formatHtml(buildSessions(501))).toContain('Showing the top 500 of 501 plots.');
  });
});

describe('session table', () => {
  it('has the local date and time of each session', () => {
    expect(readTable(formatHtml([buildSession()]), 'Sessions')).toEqual([
      {
        Date: '18 June 2027',
        Start: '09:00',
        Plot: 'Bed 3',
        Weed: 'Bindweed',
        Method: 'Hoeing',
        Time: '1 h 25 min',
      },
    ]);
  });

  it('has a People column when a session has several people', () => {
    expect(readTable(formatHtml([buildSession({ peopleCount: 3 })]), 'Sessions')).toMatchObject([
      { People: '3' },
    ]);
  });

  it('includes the notes', () => {
    expect(formatHtml([buildSession({ notes: 'Gate code 1234' })])).toContain('Gate code 1234');
  });

  it('omits the notes when includesNotes is false', () => {
    const session = buildSession({ ...PAIR, method: 'herbicide', notes: 'Gate code 1234' });

    expect(formatHtml([session], { includesNotes: false })).not.toContain('Gate code');
  });

  it('ends at the 1,000th newest session', () => {
    expect(readTable(formatHtml(buildSessions(1001)), 'Sessions').at(-1)).toMatchObject({
      Plot: 'Bed 1000',
    });
  });

  it('states the row limit for 1,001 sessions', () => {
    expect(formatHtml(buildSessions(1001))).toContain(
      'Showing the latest 1,000 of 1,001 sessions.',
    );
  });

  it('states no row limit for 1,000 sessions', () => {
    expect(formatHtml(buildSessions(1000))).not.toContain('Showing the latest');
  });
});

describe('herbicide table', () => {
  const herbicideSession = buildSession({
    method: 'herbicide',
    startAt: '2027-04-02T09:00+01:00',
    herbicideProduct: 'Pelargonic acid',
    herbicideRate: '20 ml/l',
  });

  it('lists only the herbicide sessions', () => {
    expect(readTable(formatHtml([buildSession(), herbicideSession]), 'Herbicide use')).toEqual([
      {
        Date: '2 April 2027',
        Start: '09:00',
        Plot: 'Bed 3',
        Weed: 'Bindweed',
        Product: 'Pelargonic acid',
        Rate: '20 ml/l',
        'Area treated': 'Not recorded',
      },
    ]);
  });

  it('includes a session beyond the row limit of the session table', () => {
    expect(
      readTable(formatHtml([...buildSessions(1000), herbicideSession]), 'Herbicide use'),
    ).toHaveLength(1);
  });

  it('is omitted without a herbicide session', () => {
    expect(formatHtml([buildSession()])).not.toContain('Herbicide');
  });
});

describe('photo pairs', () => {
  it('have labels and a caption', () => {
    expect(readText(findSection(formatHtml([buildSession(PAIR)]), 'Before and after'))).toBe(
      'Before and after Before After Bed 3 Bindweed 18 June 2027 Hoeing · 1 h 25 min',
    );
  });

  it('omit a session without an after photo', () => {
    expect(formatHtml([buildSession({ photoKinds: ['before', 'before'] })])).not.toContain(
      'Before and after',
    );
  });

  it('inline at most 48 images', () => {
    expect(findImageSources(formatHtml(buildSessions(25, PAIR)))).toHaveLength(48);
  });

  it('state the number of pairs beyond the limit', () => {
    expect(formatHtml(buildSessions(25, PAIR))).toContain('Showing the latest 24 of 25 pairs.');
  });

  it('show a placeholder for one unavailable photo', () => {
    const session = buildSession(PAIR);
    const encodedPhotos = new Map([[session.photos[0]!.fileUri, '/9j/']]);

    expect(readText(formatHtml([session], { encodedPhotos }))).toContain('Photo unavailable After');
  });

  it('replace a pair of two unavailable photos with a sentence', () => {
    const markup = formatHtml([buildSession(PAIR)], { encodedPhotos: new Map() });

    expect(readText(findSection(markup, 'Before and after'))).toBe(
      'Before and after The photos of 1 session are unavailable.',
    );
  });
});

describe('escaping', () => {
  const MARKUP_TEXT = '<img src=x>';

  describe.each(['plot', 'weedType', 'notes', 'herbicideProduct', 'herbicideRate', 'treatedArea'])(
    'of markup in %s',
    (field) => {
      const session = buildSession({ ...PAIR, method: 'herbicide', [field]: MARKUP_TEXT });

      it('creates no element', () => {
        expect(formatHtml([session])).not.toContain(MARKUP_TEXT);
      });

      it('preserves the text', () => {
        expect(readText(formatHtml([session]))).toContain(MARKUP_TEXT);
      });
    },
  );

  it('creates no element from the subject', () => {
    const selection = buildSelection([buildSession()], { subject: MARKUP_TEXT });

    expect(formatHtml([], { selection })).not.toContain(MARKUP_TEXT);
  });

  it('emits no script and no external reference', () => {
    expect(formatHtml([buildSession(PAIR)])).not.toMatch(
      /<script|href=|url\(|@import|:\/\/|src="(?!data:)/,
    );
  });
});
