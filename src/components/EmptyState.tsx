import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { SproutIllustration } from './SproutIllustration';
import { Text } from './Text';

const ILLUSTRATION_WINDOW_HEIGHT_FRACTION = 0.2;

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  description: string;
  /** Replaces the sprout illustration. */
  glyph?: Glyph;
}

/** children are the buttons under the text. */
export function EmptyState({ title, description, glyph, children }: EmptyStateProps): ReactNode {
  const { height } = useWindowDimensions();

  return (
    <View className="grow items-center justify-center gap-2 px-2">
      {glyph ? (
        <View className="size-24 items-center justify-center rounded-full bg-accent/12">
          <Icon glyph={glyph} color="accent" size={40} />
        </View>
      ) : (
        <SproutIllustration size={height * ILLUSTRATION_WINDOW_HEIGHT_FRACTION} />
      )}
      <Text role="heading" variant="heading" className="mt-3 self-stretch text-center">
        {title}
      </Text>
      <Text className="mb-2 self-stretch text-center text-muted">{description}</Text>
      {children}
    </View>
  );
}
