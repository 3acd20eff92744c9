import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import { Sheet } from '@/components/Sheet';
import { useSheetControl } from '@/hooks/useSheetControl';
import { MappingRow, type MappingRowProps } from './MappingRow';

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
          label={label}
          aria-label={`${rowProps.title}, ${label}`}
          isAccented={valueLabel === undefined}
          trailingGlyph={ChevronDown}
          className="max-w-[55%]"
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
