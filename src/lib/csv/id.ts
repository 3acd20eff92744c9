import { z } from 'zod';

/** Lowercases the id, because a spreadsheet can change its case. */
export function parseId(cell: string): string | null {
  const id = cell.trim().toLowerCase();
  return z.regexes.guid.test(id) ? id : null;
}
