import { Surface } from 'heroui-native/surface';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { METHOD_STYLES } from '@/components/method/methodStyles';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { findLastHerbicideDetails } from '@/lib/sessions/herbicideDetails';
import {
  HERBICIDE_FIELD_LABELS,
  type HerbicideField,
  type SessionFields,
} from '@/lib/sessions/session';
import { selectHerbicideGroups } from '@/store/sessions/suggestions.selectors';
import { FormTextField } from './FormTextField';
import type { SetFields } from '../hooks/useFieldUpdates';

const PLACEHOLDERS: Record<HerbicideField, string> = {
  herbicideProduct: 'The name on the label',
  herbicideRate: 'e.g. 20 ml/L',
  treatedArea: 'e.g. 40 m²',
};

interface HerbicideCardProps {
  control: Control<SessionFields>;
  sessionId: string;
  isExpanded: boolean;
  onExpand: () => void;
  onChange: SetFields;
}

function CardTitle({ caption }: { caption: string }): ReactNode {
  const { glyph, color, tintClassName } = METHOD_STYLES.herbicide;

  return (
    <View className="min-h-15 flex-1 flex-row items-center gap-3 py-2">
      <View className={cn('size-9.5 items-center justify-center rounded-xl', tintClassName)}>
        <Icon glyph={glyph} color={color} />
      </View>
      <View className="flex-1">
        <Text className="font-medium">Product, rate and area</Text>
        <Text variant="caption">{caption}</Text>
      </View>
    </View>
  );
}

export function HerbicideCard({
  control,
  sessionId,
  isExpanded,
  onExpand,
  onChange,
}: HerbicideCardProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  const plot = useWatch({ control, name: 'plot' });
  const herbicideGroups = useAppSelector((state) => selectHerbicideGroups(state, sessionId));
  const lastDetails = findLastHerbicideDetails(herbicideGroups, plot);

  function renderField(name: HerbicideField): ReactNode {
    return (
      <FormTextField
        control={control}
        name={name}
        variant="secondary"
        label={HERBICIDE_FIELD_LABELS[name]}
        placeholder={PLACEHOLDERS[name]}
        autoCorrect={false}
        enterKeyHint="done"
      />
    );
  }

  return (
    <Surface className="rounded-[20px] px-3.5 py-0">
      <View className="flex-row items-center gap-2">
        {isExpanded ? (
          <CardTitle caption="Optional" />
        ) : (
          <Pressable
            role="button"
            aria-label="Add product, rate and area"
            className="flex-1 flex-row items-center active:opacity-60"
            onPress={onExpand}
          >
            <CardTitle caption="Optional · Tap to add" />
          </Pressable>
        )}
        {lastDetails && (
          <Chip
            label="Use last"
            onPress={() => {
              onChange(lastDetails);
              onExpand();
            }}
          />
        )}
      </View>
      {isExpanded && (
        <View className="gap-3 pt-1 pb-3.5">
          {renderField('herbicideProduct')}
          <View className={cn('gap-3', !isNarrow && 'flex-row')}>
            <View className={cn(!isNarrow && 'flex-1')}>{renderField('herbicideRate')}</View>
            <View className={cn(!isNarrow && 'flex-1')}>{renderField('treatedArea')}</View>
          </View>
        </View>
      )}
    </Surface>
  );
}
