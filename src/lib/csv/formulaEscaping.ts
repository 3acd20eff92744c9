/**
 * Matches text that export prefixes with an apostrophe, so that a spreadsheet does not evaluate it.
 * Text that already looks escaped matches too; otherwise import could not tell '=1 from =1.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r\n]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
