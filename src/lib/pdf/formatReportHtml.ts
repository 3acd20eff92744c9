import { APP_MARK } from './appMark';
import { renderUserText } from './elements';
import { html, type Html } from './html';
import type { PaperSize } from './paperSize';
import type { PhotoPair } from './photoPairs';
import { renderPhotoSection, type EncodedPhotos } from './photoSection';
import { renderHerbicideSection, renderSessionsSection } from './sessionSections';
import { DOCUMENT_STYLES, renderPageRule } from './styles';
import { renderRankings, renderTotals } from './summarySections';
import { formatDateRange } from '../reports/dateRange';
import { computeReport } from '../reports/report';
import type { ReportSelection } from '../reports/reportSelection';
import type { DateFormatter } from '../time/dateFormatter';

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

export interface ReportDocument {
  selection: ReportSelection;
  /** Empty to leave the photos out. */
  photoPairs: readonly PhotoPair[];
  encodedPhotos: EncodedPhotos;
  includesNotes: boolean;
  paperSize: PaperSize;
  usesCssMargins: boolean;
  formatter: DateFormatter;
  createdAt: Date;
}

function renderHeader({ selection, formatter, createdAt }: ReportDocument): Html {
  const { subject, periodLabel, range } = selection;
  const dates = formatDateRange(range, formatter.formatFullDate);

  return html`<header>
    <div class="brand">
      ${APP_MARK}
      <strong>Tilth</strong>
      <span class="muted">Created ${formatter.formatFullDate(createdAt)}</span>
    </div>
    <p class="subject">Weeding report ${subject !== null && html`· ${renderUserText(subject)}`}</p>
    <h1>${periodLabel}</h1>
    ${dates !== periodLabel && html`<p class="muted">${dates}</p>`}
  </header>`;
}

/** Returns a self-contained document: it has no script, and references no file or URL. */
export function formatReportHtml(document: ReportDocument): string {
  const { selection, formatter } = document;
  const { sessions } = selection;
  const report = computeReport(sessions, selection.range);

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Weeding report, ${selection.periodLabel}</title>
        ${DOCUMENT_STYLES} ${document.usesCssMargins && renderPageRule(document.paperSize)}
      </head>
      <body>
        ${renderHeader(document)}
        <main>
          ${renderTotals(report, sessions)} ${renderRankings(report)}
          ${renderPhotoSection(document.photoPairs, document.encodedPhotos, formatter)}
          ${renderHerbicideSection(sessions, formatter)}
          ${renderSessionsSection(sessions, formatter, document.includesNotes)}
        </main>
      </body>
    </html>`.markup;
}
