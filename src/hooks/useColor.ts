import { useCSSVariable } from 'uniwind';

/** A --color-* variable of global.css. */
export type ColorToken =
  | 'background'
  | 'surface'
  | 'surface-secondary'
  | 'foreground'
  | 'muted'
  | 'accent'
  | 'accent-foreground'
  | 'warning'
  | 'danger'
  | 'danger-foreground'
  | 'highlight'
  | 'highlight-foreground'
  | 'highlight-accent'
  | 'sun'
  | 'photo-background'
  | 'photo-foreground'
  | 'method-manual-pulling'
  | 'method-hoeing'
  | 'method-mowing'
  | 'method-herbicide'
  | 'method-other';

/** Resolves a token for props that take no className, such as an SVG fill. */
export function useColor(token: ColorToken): string {
  return String(useCSSVariable(`--color-${token}`));
}
