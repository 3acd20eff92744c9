import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ActionBarButton } from '@/components/ActionBarButton';
import { RowGroup } from '@/components/RowGroup';
import { Switch } from '@/components/Switch';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/feedback/toast';
import { StepLayout } from '@/layouts/steps/StepLayout';
import { formatCount } from '@/lib/count';
import { findMappingErrors } from '@/lib/csv/columnMapping';
import { setHasHeadings } from '@/lib/csv/table';
import { HERBICIDE_FIELDS } from '@/lib/sessions/session';
import { DurationUnitField } from './DurationUnitField';
import { FIELD_LABELS, type EditableField } from './fieldLabels';
import { FieldRow } from './FieldRow';
import type { MappingProps } from './mappingProps';
import { MappingRow } from './MappingRow';
import { NoteColumns } from './NoteColumns';
import { UnknownMethods } from './UnknownMethods';
import type { ImportSource } from '../../importStep';

interface MatchingStepProps {
  fileName: string;
  source: ImportSource;
  onChange: (source: ImportSource) => void;
  onPreview: () => void;
}

export function MatchingStep({
  fileName,
  source,
  onChange,
  onPreview,
}: MatchingStepProps): ReactNode {
  const { table, mapping } = source;
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errors = findMappingErrors(table, mapping);
  const hasHeadings = table.headingRecord !== undefined;
  const mappingProps: MappingProps = {
    table,
    mapping,
    onChange: (nextMapping) => onChange({ ...source, mapping: nextMapping }),
  };

  function getErrorMessage(field: EditableField): string | undefined {
    return isSubmitted ? errors.find((error) => error.field === field)?.message : undefined;
  }

  function renderField(field: EditableField): ReactNode {
    return (
      <FieldRow key={field} field={field} errorMessage={getErrorMessage(field)} {...mappingProps} />
    );
  }

  function submitMapping(): void {
    setIsSubmitted(true);
    // The fields with an error can be scrolled out of view.
    const labels = errors.map(({ field }) => FIELD_LABELS[field]);
    if (labels.length > 0) showErrorToast(`Still to choose: ${labels.join(', ')}`);
    else onPreview();
  }

  return (
    <StepLayout
      title="Match your columns"
      actions={<ActionBarButton label="Preview" onPress={submitMapping} />}
    >
      <Text className="px-1.5 text-md text-muted">
        {`${fileName} · ${formatCount(table.dataRecords.length, 'row')}${hasHeadings ? '' : ' · no headings'}`}
      </Text>
      <RowGroup>
        {(['plot', 'weedType', 'date', 'startTime', 'endTime'] as const).map(renderField)}
        <View>
          <FieldRow field="duration" {...mappingProps} />
          <DurationUnitField errorMessage={getErrorMessage('duration')} {...mappingProps} />
        </View>
        {(['method', 'notes'] as const).map(renderField)}
      </RowGroup>
      <UnknownMethods {...mappingProps} />
      <RowGroup title="More fields">
        {(['endDate', 'extraMinutes', 'peopleCount'] as const).map(renderField)}
      </RowGroup>
      <RowGroup title="Herbicide">{HERBICIDE_FIELDS.map(renderField)}</RowGroup>
      <NoteColumns {...mappingProps} />
      {table.records.length > 1 && (
        <RowGroup title="Headings">
          <MappingRow
            title="The file has headings"
            description={table.headingRecord && `In row ${table.headingRecord.rowNumber}`}
          >
            <Switch
              accessibilityLabel="The file has headings"
              isOn={hasHeadings}
              onChange={(isOn) => onChange({ ...source, table: setHasHeadings(table, isOn) })}
            />
          </MappingRow>
        </RowGroup>
      )}
    </StepLayout>
  );
}
