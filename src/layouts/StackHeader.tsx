import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';

/** The header of a pushed screen. children are its action buttons. */
export function StackHeader({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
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
          <Text role="heading" variant="subheading">
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
