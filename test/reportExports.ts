import type { ReportSelection } from '@/lib/reports/reportSelection';
import type { Session } from '@/lib/sessions/session';
import { compareNewestFirst } from '@/lib/sessions/sessionOrder';
import { createDateFormatter } from '@/lib/time/dateFormatter';

export function buildSelection(
  sessions: Session[],
  overrides: Partial<ReportSelection> = {},
): ReportSelection {
  return {
    subject: null,
    periodLabel: 'Apr – Jun 2027',
    range: { fromDate: '2027-04-01', toDate: '2027-06-30' },
    sessions: [...sessions].sort(compareNewestFirst),
    ...overrides,
  };
}

export function buildDateFormatter() {
  return createDateFormatter({ locale: 'en-GB', uses24HourClock: true, today: new Date() });
}

/** Returns options that both createReportPdf and createReportCsv accept. */
export function buildExportOptions(sessions: Session[]) {
  return {
    selection: buildSelection(sessions),
    includesPhotos: true,
    includesNotes: true,
    paperSize: { width: 595, height: 842 },
    formatter: buildDateFormatter(),
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };
}

/** Returns the first capture group of each match. */
function findAll(markup: string, pattern: RegExp) {
  return Array.from(markup.matchAll(pattern), ([, content]) => content!);
}

/** Returns the text that a browser shows for markup. */
export function readText(markup: string) {
  return markup
    .replace(/<head>.*<\/head>|<[^>]*>/gs, ' ')
    .replace(/\s+/g, ' ')
    .replace(/&#(\d+);/g, (_entity, code: string) => String.fromCharCode(Number(code)))
    .trim();
}

/** Returns the markup of the section with the heading title, or '' when there is none. */
export function findSection(markup: string, title: string) {
  const sections = findAll(markup, /<section>(.*?)<\/section>/gs);
  return sections.find((section) => section.includes(`<h2>${title}</h2>`)) ?? '';
}

/** Returns the rows of a section's table, each as its cell texts by column heading. */
export function readTable(markup: string, title: string) {
  const section = findSection(markup, title);
  const headings = findAll(section, /<th [^>]*>(.*?)<\/th>/gs).map(readText);
  return findAll(section, /<tbody>(.*?)<\/tbody>/gs).map((row) => {
    const cells = findAll(row, /<td[^>]*>(.*?)<\/td>/gs).map(readText);
    return Object.fromEntries(headings.map((heading, index) => [heading, cells[index]]));
  });
}

export function readTotals(markup: string) {
  const values = findAll(markup, /<dd>(.*?)<\/dd>/gs);
  return Object.fromEntries(
    findAll(markup, /<dt>(.*?)<\/dt>/gs).map((label, index) => [label, values[index]]),
  );
}

export function findImageSources(markup: string) {
  return findAll(markup, /<img[^>]*src="([^"]*)"/g);
}
