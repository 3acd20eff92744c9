import { formatCount, formatNumber } from '../count';
import { renderSection, renderTable, renderUserText, type Column } from './elements';
import { html, type Html } from './html';
import { formatSessionDuration } from '../sessions/duration';
import { METHOD_LABELS } from '../sessions/method';
import { HERBICIDE_FIELD_LABELS, HERBICIDE_FIELDS, type Session } from '../sessions/session';
import type { DateFormatter } from '../time/dateFormatter';

const MAX_SESSION_ROW_COUNT = 1000;

const METHOD_COLUMN: Column<Session> = {
  heading: 'Method',
  widthPercent: 15,
  renderCell: ({ method }) => METHOD_LABELS[method],
};

const PEOPLE_COLUMN: Column<Session> = {
  heading: 'People',
  widthPercent: 8,
  isNumeric: true,
  renderCell: ({ peopleCount }) => peopleCount,
};

const DURATION_COLUMN: Column<Session> = {
  heading: 'Time',
  widthPercent: 12,
  isNumeric: true,
  renderCell: formatSessionDuration,
};

const HERBICIDE_COLUMNS = HERBICIDE_FIELDS.map((field): Column<Session> => ({
  heading: HERBICIDE_FIELD_LABELS[field],
  renderCell: (session) =>
    session[field] ? renderUserText(session[field]) : html`<span class="muted">Not recorded</span>`,
}));

function createLeadingColumns({ formatFullDate, formatTime }: DateFormatter): Column<Session>[] {
  return [
    { heading: 'Date', widthPercent: 18, renderCell: ({ startAt }) => formatFullDate(startAt) },
    { heading: 'Start', widthPercent: 10, renderCell: ({ startAt }) => formatTime(startAt) },
    { heading: 'Plot', renderCell: ({ plot }) => html`<b>${renderUserText(plot)}</b>` },
    { heading: 'Weed', renderCell: ({ weedType }) => renderUserText(weedType) },
  ];
}

function describeRowLimit(sessionCount: number): string | false {
  return (
    sessionCount > MAX_SESSION_ROW_COUNT &&
    `Showing the latest ${formatNumber(MAX_SESSION_ROW_COUNT)} of ${formatCount(sessionCount, 'session')}. The totals cover all of them.`
  );
}

export function renderSessionsSection(
  sessions: readonly Session[],
  formatter: DateFormatter,
  includesNotes: boolean,
): Html {
  const rows = sessions.slice(0, MAX_SESSION_ROW_COUNT);
  const columns = [
    ...createLeadingColumns(formatter),
    METHOD_COLUMN,
    ...(rows.some(({ peopleCount }) => peopleCount > 1) ? [PEOPLE_COLUMN] : []),
    DURATION_COLUMN,
  ];
  const table = renderTable(columns, rows, ({ notes }) => (includesNotes ? notes.trim() : ''));
  return renderSection('Sessions', describeRowLimit(sessions.length), table);
}

export function renderHerbicideSection(
  sessions: readonly Session[],
  formatter: DateFormatter,
): Html | false {
  const herbicideSessions = sessions.filter(({ method }) => method === 'herbicide');
  if (herbicideSessions.length === 0) return false;

  const columns = [...createLeadingColumns(formatter), ...HERBICIDE_COLUMNS];
  const table = renderTable(columns, herbicideSessions.slice(0, MAX_SESSION_ROW_COUNT));
  return renderSection('Herbicide use', describeRowLimit(herbicideSessions.length), table);
}
