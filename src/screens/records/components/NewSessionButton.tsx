import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BaseButton } from '@/components/BaseButton';
import { Icon } from '@/components/Icon';
import { BAR_OVERLAP } from '@/hooks/useContentStyle';

export function NewSessionButton({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <View className="absolute right-4 mb-4 rounded-full shadow-lg" style={{ bottom: BAR_OVERLAP }}>
      <BaseButton
        variant="primary"
        accessibilityLabel="New session"
        className="size-15 rounded-full p-0"
        onPress={onPress}
      >
        <Icon glyph={Plus} color="accent-foreground" size={28} />
      </BaseButton>
    </View>
  );
}

/** Lets the end of the content scroll clear of the button. */
export function NewSessionButtonSpacer(): ReactNode {
  return <View className="h-16" />;
}
