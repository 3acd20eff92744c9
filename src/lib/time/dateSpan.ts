import type { DateFormatter } from './dateFormatter';

/** Returns "1 April 2027 – 30 June 2027", or one date when both are on the same day. */
export function formatDateSpan(
  startDate: Date | string,
  endDate: Date | string,
  { formatFullDate }: DateFormatter,
): string {
  const startText = formatFullDate(startDate);
  const endText = formatFullDate(endDate);
  return startText === endText ? startText : `${startText} – ${endText}`;
}
