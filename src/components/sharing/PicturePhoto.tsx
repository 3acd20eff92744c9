import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PHOTO_KIND_LABELS, type PhotoKind } from '@/lib/photos/photo';
import { convertToPoints } from './pictureLayout';
import { PictureText } from './PictureText';

interface PicturePhotoProps {
  kind: PhotoKind;
  uri: string;
  onDisplay: () => void;
  onError: () => void;
}

export function PicturePhoto({ kind, uri, onDisplay, onError }: PicturePhotoProps): ReactNode {
  const label = PHOTO_KIND_LABELS[kind];

  return (
    <View className="flex-1 items-start overflow-hidden bg-highlight">
      {/* The image has no transition, because a capture would include a partial fade. */}
      <Image
        source={{ uri }}
        accessibilityLabel={`${label} photo`}
        // A disk cache would keep a copy of the photo after its deletion.
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
        onDisplay={onDisplay}
        onError={onError}
      />
      <View
        className="bg-highlight"
        style={{
          margin: convertToPoints(10),
          paddingHorizontal: convertToPoints(10),
          paddingVertical: convertToPoints(4),
          borderRadius: convertToPoints(12),
        }}
      >
        <PictureText size={12} variant="label">
          {label}
        </PictureText>
      </View>
    </View>
  );
}
