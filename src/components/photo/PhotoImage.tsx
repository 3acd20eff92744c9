import { Image } from 'expo-image';
import { cn } from 'heroui-native/utils';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/hooks/useServices';
import type { Photo } from '@/lib/photos/photo';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface PhotoImageProps {
  photo: Pick<Photo, 'fileUri'>;
  /** Must give the image a size. */
  className: string;
  /** Decodes every pixel, for zooming. By default the image is downscaled to the view's size. */
  isFullResolution?: boolean;
}

/** Shows a stored photo, or a placeholder when its file is missing or unreadable. */
export function PhotoImage({
  photo,
  className,
  isFullResolution = false,
}: PhotoImageProps): ReactNode {
  const { photoStorage } = useServices();
  // The photo is stored rather than a flag, because a recycled row receives another photo.
  const [unreadablePhoto, setUnreadablePhoto] = useState<typeof photo | null>(null);
  const uri = unreadablePhoto === photo ? null : photoStorage.getImageUri(photo.fileUri);

  return (
    <View
      className={cn(
        'items-center justify-center gap-0.5 overflow-hidden bg-surface-tertiary',
        className,
      )}
    >
      {uri === null ? (
        <>
          <Icon glyph={ImageOff} color="muted" size={18} />
          <Text
            variant="caption"
            adjustsFontSizeToFit
            numberOfLines={2}
            className="text-center text-xs tracking-tight text-foreground"
          >
            Photo unavailable
          </Text>
        </>
      ) : (
        <Image
          source={{ uri }}
          recyclingKey={photo.fileUri}
          // A disk cache would keep a copy of the photo after its deletion.
          cachePolicy="memory"
          allowDownscaling={!isFullResolution}
          style={StyleSheet.absoluteFill}
          onError={() => setUnreadablePhoto(photo)}
        />
      )}
    </View>
  );
}
