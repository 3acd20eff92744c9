import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { useCalendar } from '@/hooks/useCalendar';
import type { DateOrder } from '@/lib/csv/dateText';
import type { AmbiguousDateOrderError } from '@/lib/csv/errors';
import { StepDescription } from './StepDescription';

interface DateOrderQuestionProps {
  ambiguity: AmbiguousDateOrderError;
  onSelect: (dateOrder: DateOrder) => void;
}

/** The buttons look equal, because neither answer is a default. */
export function DateOrderQuestion({ ambiguity, onSelect }: DateOrderQuestionProps): ReactNode {
  const { formatDate } = useCalendar();
  const { dateText, rowNumber, readings } = ambiguity;

  return (
    <>
      <StepDescription
        text={`“${dateText}” in row ${rowNumber} can be read two ways. Your answer applies to every date in the file.`}
      />
      <Button
        variant="secondary"
        label={`${formatDate(readings.dmy)} (day first)`}
        onPress={() => onSelect('dmy')}
      />
      <Button
        variant="secondary"
        label={`${formatDate(readings.mdy)} (month first)`}
        className="-mt-2"
        onPress={() => onSelect('mdy')}
      />
    </>
  );
}
