const MONTH_NAME_PATTERN =
  /jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?/;
const NUMERIC_TOKEN_PATTERN = /[\d\s.,:/()%$€£¥+-]|[et](?=[+-]?\d)|[ap]m\b/;

/** A spreadsheet evaluates a formula, and drops a leading apostrophe. */
const SPECIAL_PREFIX_PATTERN = /^['=+\-@\t\r\n]/;
const CONSTANT_PATTERN = /^(?:true|false|#n\/a)$/i;
/** A number, percentage, amount, date or time. A leading E or T, as in E5, is a name. */
const NUMERIC_PATTERN = new RegExp(
  `^(?![et])(?:${NUMERIC_TOKEN_PATTERN.source}|${MONTH_NAME_PATTERN.source})+$`,
  'i',
);
const DIGIT_PATTERN = /\d/;
/** A spreadsheet shows a longer integer in scientific notation. */
const PLAIN_INTEGER_PATTERN = /^(?:0|[1-9]\d{0,10})$/;
const VERSION_1_ESCAPE_PATTERN = /^'+[=+\-@\t\r\n]/;

function needsEscaping(text: string): boolean {
  if (text === '') return false;
  if (SPECIAL_PREFIX_PATTERN.test(text) || CONSTANT_PATTERN.test(text)) return true;
  return (
    NUMERIC_PATTERN.test(text) && DIGIT_PATTERN.test(text) && !PLAIN_INTEGER_PATTERN.test(text)
  );
}

/** Prefixes an apostrophe to text that a spreadsheet would convert to another value. */
export function escapeText(text: string): string {
  return needsEscaping(text) ? `'${text}` : text;
}

/** The inverse of escapeText. */
export function unescapeText(cell: string): string {
  return cell.startsWith("'") && needsEscaping(cell.slice(1)) ? cell.slice(1) : cell;
}

/** Version 1 of the export escaped only formulas. */
export function unescapeVersion1Text(cell: string): string {
  return VERSION_1_ESCAPE_PATTERN.test(cell) ? cell.slice(1) : cell;
}

/** True when escapeText cannot have returned cell. */
export function lacksEscaping(cell: string): boolean {
  return needsEscaping(cell) && unescapeText(cell) === cell;
}
