import { formatCount, formatNumber } from '../count';
import { renderSection, renderTable, renderUserText, type Column } from './elements';
import { html, type Html } from './html';
import {
  hasOverlappingWeeds,
  type Report,
  type ReportGroup,
  type ReportTotals,
} from '../reports/report';
import { formatDuration } from '../sessions/duration';
import { METHOD_LABELS } from '../sessions/method';
import type { Session } from '../sessions/session';

const MAX_GROUP_ROW_COUNT = 500;
const WEED_OVERLAP_TEXT =
  'A session with several weeds counts for each, so the weeds add up to more than the total.';

const PERSON_TIME_COLUMN: Column<ReportGroup> = {
  heading: 'Person-hours',
  widthPercent: 16,
  isNumeric: true,
  renderCell: ({ personMinutes }) => formatDuration(personMinutes),
};

function hasPersonTime({ durationMinutes, personMinutes }: ReportTotals): boolean {
  return personMinutes !== durationMinutes;
}

function renderTotal(label: string, value: string): Html {
  return html`<div>
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;
}

export function renderTotals(report: Report, sessions: readonly Session[]): Html {
  const untimedCount = sessions.filter(({ endAt }) => endAt === null).length;
  const untimedText = `Time leaves out ${formatCount(untimedCount, 'session')} in progress or not timed.`;

  return html`<dl>
      ${renderTotal('Time', formatDuration(report.durationMinutes))}
      ${renderTotal('Sessions', formatNumber(report.sessionCount))}
      ${renderTotal('Plots', formatNumber(report.plots.length))}
      ${hasPersonTime(report) && renderTotal('Person-hours', formatDuration(report.personMinutes))}
    </dl>
    <p class="muted">
      ${hasPersonTime(report) && 'Person-hours count the time of everyone who took part.'}
      ${untimedCount > 0 && untimedText}
    </p>`;
}

function renderBar(fraction: number): Html {
  return html`<div class="bar"><div style="width: ${(fraction * 100).toFixed(1)}%"></div></div>`;
}

function renderRanking(
  heading: 'Plot' | 'Weed' | 'Method',
  groups: readonly ReportGroup[],
  report: Report,
): Html {
  const noun = heading.toLowerCase();
  const maxMinutes = Math.max(groups[0]?.durationMinutes ?? 0, 1);
  const columns: Column<ReportGroup>[] = [
    { heading, widthPercent: 26, renderCell: ({ name }) => html`<b>${renderUserText(name)}</b>` },
    { heading: '', renderCell: ({ durationMinutes }) => renderBar(durationMinutes / maxMinutes) },
    {
      heading: 'Sessions',
      widthPercent: 10,
      isNumeric: true,
      renderCell: ({ sessionCount }) => formatNumber(sessionCount),
    },
    {
      heading: 'Time',
      widthPercent: 16,
      isNumeric: true,
      renderCell: ({ durationMinutes }) => formatDuration(durationMinutes),
    },
    ...(hasPersonTime(report) ? [PERSON_TIME_COLUMN] : []),
  ];

  const sentences: string[] = [];
  if (heading === 'Weed' && hasOverlappingWeeds(report)) sentences.push(WEED_OVERLAP_TEXT);
  if (groups.length > MAX_GROUP_ROW_COUNT) {
    sentences.push(
      `Showing the top ${MAX_GROUP_ROW_COUNT} of ${formatCount(groups.length, noun)}. The totals cover all of them.`,
    );
  }
  const table = renderTable(columns, groups.slice(0, MAX_GROUP_ROW_COUNT));
  return renderSection(`Time by ${noun}`, sentences.join(' '), table);
}

/** Omits a ranking of a single weed or method, which would only repeat the totals. */
export function renderRankings(report: Report): Html {
  const { plots, weedTypes } = report;
  const methods = report.methods.map((group) => ({ ...group, name: METHOD_LABELS[group.name] }));

  return html`
    ${renderRanking('Plot', plots, report)}
    ${weedTypes.length > 1 && renderRanking('Weed', weedTypes, report)}
    ${methods.length > 1 && renderRanking('Method', methods, report)}
  `;
}
