import type { ColumnMapping } from '@/lib/csv/columnMapping';
import type { CsvTable } from '@/lib/csv/table';

/** The props of a component that edits part of the mapping. */
export interface MappingProps {
  table: CsvTable;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}
