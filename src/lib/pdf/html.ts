const SPECIAL_CHARACTER_PATTERN = /[&<>"']/g;

/** Only the html tag creates an instance, so a string never reaches a document unescaped. */
class Html {
  constructor(readonly markup: string) {}
}

export type { Html };

/** false renders nothing, as in JSX. */
export type HtmlValue = Html | readonly Html[] | string | number | false;

function formatValue(value: HtmlValue): string {
  if (value === false) return '';
  if (value instanceof Html) return value.markup;
  if (typeof value === 'object') return value.map(formatValue).join('');
  return String(value).replace(
    SPECIAL_CHARACTER_PATTERN,
    (character) => `&#${character.charCodeAt(0)};`,
  );
}

/** A template tag that escapes each string, for use as text or as a quoted attribute value. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(
    literals.map((literal, index) => literal + formatValue(values[index] ?? false)).join(''),
  );
}
