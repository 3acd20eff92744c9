import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';

interface StackHeaderProps extends PropsWithChildren {
  title?: string;
  /** Truncates a title that is the user's text. */
  titleLineCount?: number;
}

/** The header of a pushed screen. children are its action buttons. */
export function StackHeader({ title, titleLineCount, children }: StackHeaderProps): ReactNode {
  const navigation = useNavigation();

  return (
    <View className="flex-row items-center gap-2.5">
      <IconButton
        glyph={ChevronLeft}
        accessibilityLabel="Back"
        onPress={() => navigation.goBack()}
      />
      <View className="flex-1">
        {title !== undefined && (
          <Text role="heading" variant="subheading" numberOfLines={titleLineCount}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
