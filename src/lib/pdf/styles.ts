import { html, type Html } from './html';
import { PAGE_MARGIN_PT, type PaperSize } from './paperSize';

// Widths are percentages, because iOS and Android print a CSS pixel at different sizes. The
// colours are those of the light theme.
export const DOCUMENT_STYLES = html`<style>
  :root {
    --foreground: #17221a;
    --muted: #586358;
    --accent: #25683f;
    --highlight: #1d4a2f;
    --background: #f4f2ea;
    --separator: #e4e2d7;
    color-scheme: only light;
  }
  * {
    box-sizing: border-box;
    margin: 0;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    background: #ffffff;
    color: var(--foreground);
    font:
      12px/1.4 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
    orphans: 1;
    widows: 1;
    -webkit-text-size-adjust: none;
  }
  .brand {
    display: flex;
    align-items: center;
    gap: 10px;
    margin-bottom: 32px;
  }
  .brand svg {
    width: 36px;
    height: 36px;
  }
  .brand strong {
    flex: 1;
    color: var(--highlight);
    font-size: 21px;
    letter-spacing: -0.02em;
  }
  .subject {
    color: var(--accent);
    font-size: 17px;
    font-weight: 700;
  }
  h1 {
    font-size: 36px;
    line-height: 1.2;
    letter-spacing: -0.03em;
  }
  h2 {
    padding: 28px 0 4px;
    font-size: 18px;
    letter-spacing: -0.02em;
  }
  h2,
  h2 + p,
  thead {
    break-after: avoid;
  }
  .muted,
  th,
  dt {
    color: var(--muted);
  }
  dl {
    display: flex;
    gap: 24px;
    margin: 20px 0 8px;
    padding: 18px 22px;
    border-radius: 16px;
    background: var(--background);
  }
  dl div {
    display: flex;
    flex: auto;
    flex-direction: column-reverse;
    justify-content: flex-end;
  }
  dd {
    color: var(--highlight);
    font-size: 27px;
    font-weight: 700;
    letter-spacing: -0.02em;
    overflow-wrap: normal;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  th,
  td {
    padding: 6px 10px 6px 0;
    text-align: left;
    vertical-align: top;
  }
  th {
    border-bottom: 1.5px solid var(--highlight);
    font-size: 11px;
    font-weight: 600;
    vertical-align: bottom;
  }
  th:last-child,
  td:last-child {
    padding-right: 0;
  }
  tbody {
    border-bottom: 1px solid var(--separator);
  }
  tbody,
  thead,
  figure {
    break-inside: avoid;
  }
  .number {
    text-align: right;
    font-variant-numeric: tabular-nums;
  }
  .bar {
    height: 9px;
    margin-top: 4px;
    border-radius: 5px;
    background: var(--background);
  }
  .bar div {
    height: 100%;
    border-radius: inherit;
    background: var(--accent);
  }
  .notes td {
    padding-top: 0;
    color: var(--muted);
  }
  .notes bdi {
    white-space: pre-wrap;
  }
  /* An inline box stays on one page even where break-inside is ignored. */
  figure {
    display: inline-flex;
    align-items: flex-start;
    gap: 8px;
    width: 100%;
    padding-top: 10px;
    vertical-align: top;
  }
  figcaption {
    flex: 1;
    padding-left: 8px;
  }
  figcaption strong {
    font-size: 14px;
  }
  .photo {
    position: relative;
    width: 37%;
  }
  .photo img,
  .photo p {
    width: 100%;
    border-radius: 10px;
    background: var(--background);
  }
  .photo img {
    display: block;
    max-height: 360px;
    object-fit: contain;
  }
  .photo p {
    display: grid;
    place-items: center;
    aspect-ratio: 4 / 3;
  }
  .photo span {
    position: absolute;
    top: 8px;
    left: 8px;
    padding: 2px 9px;
    border-radius: 10px;
    background: var(--highlight);
    color: #ffffff;
    font-size: 11px;
    font-weight: 600;
  }
</style>`;

/** A web view that does not implement page margin boxes omits the footer. */
export function renderPageRule({ width, height }: PaperSize): Html {
  return html`<style>
    @page {
      size: ${width}pt ${height}pt;
      margin: ${PAGE_MARGIN_PT}pt;
      color: var(--muted);
      font:
        10px Roboto,
        Helvetica,
        Arial,
        sans-serif;
      @bottom-left {
        content: 'Recorded with Tilth, a weeding journal';
      }
      @bottom-right {
        content: 'Page ' counter(page) ' of ' counter(pages);
      }
    }
  </style>`;
}
