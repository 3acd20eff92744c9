import { getSampleValues } from '@/lib/csv/cells';
import { formatExcerpt } from '@/lib/csv/errors';
import type { CsvTable } from '@/lib/csv/table';

const SAMPLE_COUNT = 2;

export function describeColumn(table: CsvTable, columnIndex: number): string {
  const samples = getSampleValues(table, columnIndex).slice(0, SAMPLE_COUNT);
  return samples.map((sample) => formatExcerpt(sample)).join(', ') || 'Empty';
}
