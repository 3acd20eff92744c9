import type { ReactNode } from 'react';
import { RowGroup } from '@/components/RowGroup';
import { Switch } from '@/components/Switch';
import { listUnmappedColumns } from '@/lib/csv/columnMapping';
import { getColumnName } from '@/lib/csv/table';
import { describeColumn } from './describeColumn';
import type { MappingProps } from './mappingProps';
import { MappingRow } from './MappingRow';

export function NoteColumns({ table, mapping, onChange }: MappingProps): ReactNode {
  const unmappedIndexes = listUnmappedColumns(table, mapping.columnIndexes);
  if (unmappedIndexes.length === 0) return null;

  function setIsIncluded(columnIndex: number, isIncluded: boolean): void {
    const noteColumnIndexes = unmappedIndexes.filter((index) =>
      index === columnIndex ? isIncluded : mapping.noteColumnIndexes.includes(index),
    );
    onChange({ ...mapping, noteColumnIndexes });
  }

  return (
    <RowGroup title="Add other columns to the notes">
      {unmappedIndexes.map((index) => {
        const columnName = getColumnName(table, index);
        return (
          <MappingRow key={index} title={columnName} description={describeColumn(table, index)}>
            <Switch
              accessibilityLabel={`Add ${columnName} to the notes`}
              isOn={mapping.noteColumnIndexes.includes(index)}
              onChange={(isOn) => setIsIncluded(index, isOn)}
            />
          </MappingRow>
        );
      })}
    </RowGroup>
  );
}
