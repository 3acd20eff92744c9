import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { METHOD_STYLES } from '@/components/method/methodStyles';
import { ButtonRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { formatCount } from '@/lib/count';
import { formatExcerpt } from '@/lib/csv/errors';
import { findUnknownMethods, type UnknownMethod } from '@/lib/csv/methodText';
import { METHOD_LABELS, type WeedingMethod } from '@/lib/sessions/method';
import type { MappingProps } from './mappingProps';
import { METHOD_OPTIONS } from './methodOptions';
import { PickerRow } from './PickerRow';
import { OptionList } from '../OptionList';

const PAGE_SIZE = 12;

export function UnknownMethods({ table, mapping, onChange }: MappingProps): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const entries = findUnknownMethods(table, mapping.columnIndexes.method);
  const unmatchedEntries = entries.filter(({ keyword }) => !mapping.methodsByKeyword.has(keyword));
  if (entries.length === 0) return null;

  function matchEntries(matchedEntries: readonly UnknownMethod[], method: WeedingMethod): void {
    const methodsByKeyword = new Map(mapping.methodsByKeyword);
    for (const { keyword } of matchedEntries) methodsByKeyword.set(keyword, method);
    onChange({ ...mapping, methodsByKeyword });
  }

  return (
    <RowGroup
      title="Methods in your file"
      footnote={
        unmatchedEntries.length > 0 ? 'A row is left out until its method is chosen.' : undefined
      }
    >
      {entries.slice(0, visibleCount).map((entry) => {
        const method = mapping.methodsByKeyword.get(entry.keyword);
        return (
          <PickerRow
            key={entry.keyword}
            title={formatExcerpt(entry.text)}
            description={formatCount(entry.rowCount, 'row')}
            valueLabel={method && METHOD_LABELS[method]}
            renderPicker={(closePicker) => (
              <OptionList
                accessibilityLabel="Method"
                options={METHOD_OPTIONS}
                selectedValue={method ?? null}
                onSelect={(selectedMethod) => {
                  matchEntries([entry], selectedMethod);
                  closePicker();
                }}
              />
            )}
          />
        );
      })}
      {entries.length > visibleCount && (
        <ButtonRow
          glyph={ChevronDown}
          tone="accent"
          title="Show more"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {unmatchedEntries.length > 1 && (
        <ButtonRow
          glyph={METHOD_STYLES.other.glyph}
          tone="accent"
          title="Use Other for the rest"
          onPress={() => matchEntries(unmatchedEntries, 'other')}
        />
      )}
    </RowGroup>
  );
}
