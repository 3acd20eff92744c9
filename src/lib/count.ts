const NUMBER_FORMAT = new Intl.NumberFormat('en');

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** formatCount(1200, 'session') returns "1,200 sessions". noun must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}
