import type { ReactNode } from 'react';
import { View } from 'react-native';
import { METHOD_LABELS, type WeedingMethod } from '@/lib/sessions/method';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { METHOD_STYLES } from './methodStyles';

export function MethodLabel({ method }: { method: WeedingMethod }): ReactNode {
  const { glyph, color, textClassName } = METHOD_STYLES[method];

  return (
    <View className="shrink flex-row items-center gap-1">
      <Icon glyph={glyph} color={color} size={16} />
      <Text variant="caption" className={`shrink font-semibold ${textClassName}`}>
        {METHOD_LABELS[method]}
      </Text>
    </View>
  );
}
