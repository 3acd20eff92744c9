import { cn } from 'heroui-native/utils';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { IconTile, type IconTileColor } from './IconTile';
import { Pressable } from './Pressable';
import { Text } from './Text';

const TONES = {
  default: { tileColor: 'accent', titleClassName: 'text-foreground' },
  accent: { tileColor: 'accent', titleClassName: 'text-accent' },
  warning: { tileColor: 'warning', titleClassName: 'text-foreground' },
  error: { tileColor: 'danger', titleClassName: 'text-foreground' },
  neutral: { tileColor: 'muted', titleClassName: 'text-foreground' },
  danger: { tileColor: 'danger', titleClassName: 'text-danger' },
  muted: { tileColor: 'muted', titleClassName: 'text-muted' },
} satisfies Record<string, { tileColor: IconTileColor; titleClassName: string }>;

interface RowProps {
  glyph: Glyph;
  title: string;
  description?: string;
  tone?: keyof typeof TONES;
}

/** A static row of a RowGroup. children appear at the trailing edge, and wrap under long text. */
export function Row({
  glyph,
  title,
  description,
  tone = 'default',
  children,
}: PropsWithChildren<RowProps>): ReactNode {
  const { tileColor, titleClassName } = TONES[tone];

  return (
    <View className="min-h-15 shrink grow flex-row items-center gap-3 px-4 py-2">
      <IconTile glyph={glyph} color={tileColor} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="shrink py-0.5">
          <Text className={cn('font-medium', titleClassName)}>{title}</Text>
          {description !== undefined && <Text variant="caption">{description}</Text>}
        </View>
        {children}
      </View>
    </View>
  );
}

interface ButtonRowProps extends RowProps {
  onPress: () => void;
  isDisabled?: boolean;
}

/** A pressable Row. The accent and danger tones show the action by colour, not by a chevron. */
export function ButtonRow({
  onPress,
  isDisabled = false,
  tone = 'default',
  ...rowProps
}: ButtonRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      className="flex-row items-center active:bg-surface-secondary"
      onPress={onPress}
    >
      <Row tone={isDisabled ? 'muted' : tone} {...rowProps} />
      {tone !== 'accent' && tone !== 'danger' && !isDisabled && (
        <View className="-ml-2 pr-3.5">
          <Icon glyph={ChevronRight} color="muted" />
        </View>
      )}
    </Pressable>
  );
}
