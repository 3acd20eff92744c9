import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { TextField } from '@/components/TextField';
import { findNameError } from '@/lib/csv/columnMapping';
import { assignColumn } from '@/lib/csv/suggestMapping';
import { getColumnName } from '@/lib/csv/table';
import { describeColumn } from './describeColumn';
import { FIELD_LABELS, type EditableField } from './fieldLabels';
import type { MappingProps } from './mappingProps';
import { METHOD_OPTIONS } from './methodOptions';
import { OptionList } from '../OptionList';

interface ColumnPickerProps extends MappingProps {
  field: EditableField;
  onClose: () => void;
}

/** Applies each change at once, so that closing the sheet loses nothing. */
export function ColumnPicker({
  table,
  mapping,
  field,
  onChange,
  onClose,
}: ColumnPickerProps): ReactNode {
  const columnIndex = mapping.columnIndexes[field];
  const isNameField = field === 'plot' || field === 'weedType';
  const nameError = isNameField ? findNameError(mapping, field) : undefined;
  const hasDefault = isNameField || field === 'method';
  const defaultLabel = `${FIELD_LABELS[field]} for ${columnIndex === undefined ? 'all rows' : 'empty cells'}`;
  const options = [
    { value: undefined, label: hasDefault ? 'Same for all rows' : 'Not in file' },
    ...table.columnIndexes.map((index) => ({
      value: index,
      label: getColumnName(table, index),
      description: describeColumn(table, index),
    })),
  ];

  function selectColumn(selectedIndex: number | undefined): void {
    onChange(assignColumn(table, mapping, field, selectedIndex));
    if (selectedIndex !== undefined || !hasDefault) onClose();
  }

  return (
    <>
      {isNameField && (
        <TextField
          label={defaultLabel}
          hint={columnIndex === undefined ? undefined : 'Optional'}
          variant="secondary"
          placeholder="Type a name"
          autoCorrect={false}
          enterKeyHint="done"
          value={mapping.defaultNames[field]}
          errorMessage={mapping.defaultNames[field] ? nameError?.message : undefined}
          onChangeText={(name) =>
            onChange({ ...mapping, defaultNames: { ...mapping.defaultNames, [field]: name } })
          }
          onSubmitEditing={onClose}
        />
      )}
      {field === 'method' && (
        <View className="gap-1">
          <SectionLabel title={defaultLabel} />
          <ChipGroup
            accessibilityLabel={defaultLabel}
            options={METHOD_OPTIONS}
            selectedValue={mapping.defaultMethod}
            onSelect={(defaultMethod) => onChange({ ...mapping, defaultMethod })}
          />
        </View>
      )}
      <View className="gap-2">
        <SectionLabel title="Column in your file" />
        <OptionList
          accessibilityLabel="Column in your file"
          options={options}
          selectedValue={columnIndex === undefined && nameError ? null : columnIndex}
          onSelect={selectColumn}
        />
      </View>
      {hasDefault && <Button label="Done" onPress={onClose} />}
    </>
  );
}
