import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ButtonRow } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useSheetControl } from '@/hooks/useSheetControl';
import { formatCount } from '@/lib/count';
import type { CsvRowError } from '@/lib/csv/errors';
import { RejectedRowList } from '../RejectedRowList';
import { formatRowNumbers } from './previewNotes';

export function RejectedRowsButton({ errors }: { errors: readonly CsvRowError[] }): ReactNode {
  const sheet = useSheetControl();

  return (
    <>
      <ButtonRow
        glyph={CircleAlert}
        tone="error"
        title={`${formatCount(errors.length, 'row')} can't be read`}
        description={formatRowNumbers(errors.map(({ rowNumber }) => rowNumber))}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title="Rows to correct" control={sheet}>
          <Text className="text-muted">
            Import the other rows now if you like. Correct these in your file, and import it again
            to add them.
          </Text>
          <RejectedRowList errors={errors} />
        </Sheet>
      )}
    </>
  );
}
