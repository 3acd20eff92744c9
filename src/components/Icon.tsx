import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import { useColor, type ColorToken } from '@/hooks/useColor';

export interface GlyphProps {
  color: string;
  size: number;
}

export type Glyph = ComponentType<GlyphProps>;

interface IconProps {
  glyph: Glyph;
  color?: ColorToken;
  size?: number;
}

/** Icons are decorative: the control or text beside one carries the label. */
export function Icon({
  glyph: GlyphComponent,
  color = 'foreground',
  size = 20,
}: IconProps): ReactNode {
  const resolvedColor = useColor(color);

  return (
    <View aria-hidden>
      <GlyphComponent color={resolvedColor} size={size} />
    </View>
  );
}
