import { html, type Html, type HtmlValue } from './html';

export interface Column<Row> {
  heading: string;
  /** Columns without a width share the remainder equally. */
  widthPercent?: number;
  isNumeric?: boolean;
  renderCell: (row: Row) => HtmlValue;
}

/** Isolates the user's text, so that right-to-left text does not reorder what is beside it. */
export function renderUserText(text: string): Html {
  return html`<bdi>${text}</bdi>`;
}

export function renderSection(
  title: string,
  description: string | false,
  content: HtmlValue,
): Html {
  return html`<section>
    <h2>${title}</h2>
    ${description && html`<p class="muted">${description}</p>`} ${content}
  </section>`;
}

/** getNotes returns the text to show under a row, or '' for none. */
export function renderTable<Row>(
  columns: readonly Column<Row>[],
  rows: readonly Row[],
  getNotes: (row: Row) => string = () => '',
): Html {
  const headings = columns.map(({ heading, widthPercent, isNumeric = false }) => {
    const width = widthPercent === undefined ? 'auto' : `${widthPercent}%`;
    return html`<th class="${isNumeric && 'number'}" style="width: ${width}">${heading}</th>`;
  });

  // A tbody per row keeps a row and its notes on one page.
  const rowGroups = rows.map((row) => {
    const cells = columns.map(
      ({ renderCell, isNumeric = false }) =>
        html`<td class="${isNumeric && 'number'}">${renderCell(row)}</td>`,
    );
    const notes = getNotes(row);
    return html`<tbody>
      <tr>
        ${cells}
      </tr>
      ${notes && renderNotesRow(notes, columns.length)}
    </tbody>`;
  });

  return html`<table>
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    ${rowGroups}
  </table>`;
}

function renderNotesRow(notes: string, columnCount: number): Html {
  return html`<tr class="notes">
    <td></td>
    <td colspan="${columnCount - 1}">${renderUserText(notes)}</td>
  </tr>`;
}
