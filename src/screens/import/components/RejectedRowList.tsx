import type { ReactNode } from 'react';
import { ProblemList } from '@/components/transfer/ProblemList';
import { formatCount } from '@/lib/count';
import type { CsvRowError } from '@/lib/csv/errors';

export function RejectedRowList({ errors }: { errors: readonly CsvRowError[] }): ReactNode {
  const problems = errors.map(({ rowNumber, message }) => ({
    subject: `Row ${rowNumber}`,
    cause: message,
  }));

  return (
    <ProblemList title={`${formatCount(errors.length, 'row')} left out`} problems={problems} />
  );
}
