import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';

const TILE_CLASS_NAMES = {
  accent: 'bg-accent/12',
  warning: 'bg-warning/12',
  danger: 'bg-danger/12',
  muted: 'bg-muted/12',
};

export type IconTileColor = keyof typeof TILE_CLASS_NAMES;

interface IconTileProps {
  glyph: Glyph;
  color?: IconTileColor;
}

export function IconTile({ glyph, color = 'accent' }: IconTileProps): ReactNode {
  return (
    <View
      className={cn('size-9.5 items-center justify-center rounded-xl', TILE_CLASS_NAMES[color])}
    >
      <Icon glyph={glyph} color={color} />
    </View>
  );
}
