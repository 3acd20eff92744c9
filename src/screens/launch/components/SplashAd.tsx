import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useServices } from '@/hooks/useServices';
import { useSplashAd } from '../hooks/useSplashAd';

export function SplashAd({ onFinished }: { onFinished: () => void }): ReactNode {
  const { Splash } = useServices().adProvider;
  const insets = useSafeAreaInsets();
  const { isLoaded } = useSplashAd(onFinished);

  if (!isLoaded) return null;
  return (
    <View
      aria-modal
      onAccessibilityEscape={onFinished}
      className="absolute inset-0 bg-surface"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <StatusBar style="auto" />
      <View className="flex-1 overflow-hidden">
        <Splash />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-3 px-5 py-3.5">
        <View>
          <Text variant="subheading">Tilth</Text>
          <Text variant="caption">Ads keep it free</Text>
        </View>
        <Button label="Skip ad" className="px-8" onPress={onFinished} />
      </View>
    </View>
  );
}
