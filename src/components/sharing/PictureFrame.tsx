import { useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { convertToPoints, PICTURE_WIDTH_UNITS } from './pictureLayout';

/** Leaves room for the sheet's title and button. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.58;

interface PictureFrameProps extends PropsWithChildren {
  /** Receives the view to capture. */
  captureRef: Ref<View>;
  aspectRatio: number;
  accessibilityLabel: string;
}

/**
 * Lays children out at the size of the shared file, and scales them down for display. Android
 * captures a view at its layout size, so enlarging a capture of a small view would blur it.
 */
export function PictureFrame({
  captureRef,
  aspectRatio,
  accessibilityLabel,
  children,
}: PictureFrameProps): ReactNode {
  const maxWidth = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION * aspectRatio;
  const [displayWidth, setDisplayWidth] = useState(maxWidth);
  const width = convertToPoints(PICTURE_WIDTH_UNITS);
  const height = width / aspectRatio;

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      className="w-full items-center justify-center self-center overflow-hidden rounded-2xl"
      // With aspectRatio, Yoga would compute the height before it applies maxWidth.
      style={{ maxWidth, height: displayWidth / aspectRatio }}
      onLayout={({ nativeEvent }) => setDisplayWidth(nativeEvent.layout.width)}
    >
      <View
        className="absolute"
        style={{ width, height, transform: [{ scale: displayWidth / width }] }}
      >
        <View
          ref={captureRef}
          collapsable={false}
          className="bg-highlight"
          style={{ width, height }}
        >
          {children}
        </View>
      </View>
    </View>
  );
}
