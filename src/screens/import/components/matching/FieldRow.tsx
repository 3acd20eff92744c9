import { secondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { getSampleValues } from '@/lib/csv/cells';
import { getDurationFormat, type ColumnMapping } from '@/lib/csv/columnMapping';
import { parseDurationSeconds } from '@/lib/csv/durationText';
import { formatExcerpt } from '@/lib/csv/errors';
import { getColumnName, type CsvTable } from '@/lib/csv/table';
import { formatDuration } from '@/lib/sessions/duration';
import { METHOD_LABELS } from '@/lib/sessions/method';
import { ColumnPicker } from './ColumnPicker';
import { describeColumn } from './describeColumn';
import { FIELD_LABELS, type EditableField } from './fieldLabels';
import type { MappingProps } from './mappingProps';
import { PickerRow } from './PickerRow';

interface FieldTexts {
  valueLabel: string | undefined;
  description: string | undefined;
}

function describeUnmappedField(mapping: ColumnMapping, field: EditableField): FieldTexts {
  if (field === 'method')
    return { valueLabel: METHOD_LABELS[mapping.defaultMethod], description: 'For all rows' };
  if (field !== 'plot' && field !== 'weedType' && field !== 'date')
    return { valueLabel: 'Not in file', description: undefined };

  const defaultName = field === 'date' ? '' : formatExcerpt(mapping.defaultNames[field]);
  return defaultName === ''
    ? { valueLabel: undefined, description: 'Required' }
    : { valueLabel: defaultName, description: 'For all rows' };
}

function describeDuration(table: CsvTable, mapping: ColumnMapping): string | undefined {
  const [sample = ''] = getSampleValues(table, mapping.columnIndexes.duration);
  const seconds = parseDurationSeconds(sample, getDurationFormat(table, mapping));
  if (Number.isNaN(seconds)) return undefined;
  return `${sample} means ${formatDuration(Math.floor(seconds / secondsInMinute))}`;
}

function describeField(table: CsvTable, mapping: ColumnMapping, field: EditableField): FieldTexts {
  const columnIndex = mapping.columnIndexes[field];
  if (columnIndex === undefined) return describeUnmappedField(mapping, field);
  const durationText = field === 'duration' ? describeDuration(table, mapping) : undefined;
  return {
    valueLabel: getColumnName(table, columnIndex),
    description: durationText ?? describeColumn(table, columnIndex),
  };
}

interface FieldRowProps extends MappingProps {
  field: EditableField;
  errorMessage?: string;
}

export function FieldRow({ errorMessage, ...pickerProps }: FieldRowProps): ReactNode {
  const { table, mapping, field } = pickerProps;

  return (
    <PickerRow
      title={FIELD_LABELS[field]}
      errorMessage={errorMessage}
      renderPicker={(closePicker) => <ColumnPicker {...pickerProps} onClose={closePicker} />}
      {...describeField(table, mapping, field)}
    />
  );
}
