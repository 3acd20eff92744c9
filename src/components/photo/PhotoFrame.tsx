import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { getFrameAspectRatio } from '@/lib/photos/comparison';
import type { Photo } from '@/lib/photos/photo';

/** Takes its shape from photos, and grows to a taller parent. children fill it. */
export function PhotoFrame({
  photos,
  children,
}: PropsWithChildren<{ photos: Photo[] }>): ReactNode {
  return (
    <View className="pointer-events-none grow overflow-hidden">
      <View style={{ width: '100%', aspectRatio: getFrameAspectRatio(photos) }} />
      <View className="absolute inset-0">{children}</View>
    </View>
  );
}
