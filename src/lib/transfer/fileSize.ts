import { formatNumber } from '../count';

// Decimal units, as in the storage settings of iOS and Android.
const BYTES_IN_KILOBYTE = 1e3;
export const BYTES_IN_MEGABYTE = 1e6;
const BYTES_IN_GIGABYTE = 1e9;

function formatTenths(value: number): string {
  return formatNumber(Math.round(value * 10) / 10);
}

export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes >= BYTES_IN_GIGABYTE) return `${formatTenths(sizeBytes / BYTES_IN_GIGABYTE)} GB`;
  if (sizeBytes >= BYTES_IN_MEGABYTE) return `${formatTenths(sizeBytes / BYTES_IN_MEGABYTE)} MB`;
  return `${formatNumber(Math.ceil(sizeBytes / BYTES_IN_KILOBYTE))} KB`;
}
