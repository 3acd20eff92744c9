import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import { Sheet } from '@/components/Sheet';
import { useSheetControl } from '@/hooks/useSheetControl';
import { formatExcerpt } from '@/lib/csv/errors';
import { MappingRow, type MappingRowProps } from './MappingRow';

const MAX_CHIP_LABEL_LENGTH = 14;

interface PickerRowProps extends MappingRowProps {
  /** undefined asks the user to choose. */
  valueLabel: string | undefined;
  renderPicker: (closePicker: () => void) => ReactNode;
}

/** A MappingRow whose chip opens a sheet. */
export function PickerRow({ valueLabel, renderPicker, ...rowProps }: PickerRowProps): ReactNode {
  const sheet = useSheetControl();
  const label = valueLabel ?? 'Choose';

  return (
    <>
      <MappingRow {...rowProps}>
        <Chip
          label={formatExcerpt(label, MAX_CHIP_LABEL_LENGTH)}
          aria-label={`${rowProps.title}, ${label}`}
          isAccented={valueLabel === undefined}
          trailingGlyph={ChevronDown}
          className="max-w-[70%]"
          onPress={sheet.open}
        />
      </MappingRow>
      {sheet.isOpen && (
        <Sheet title={rowProps.title} control={sheet}>
          {renderPicker(() => sheet.close())}
        </Sheet>
      )}
    </>
  );
}
