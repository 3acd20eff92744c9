import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  fitContainer,
  Gallery,
  ResumableZoom,
  type GalleryRefType,
  type Size,
} from 'react-native-zoom-toolkit';
import { PhotoImage } from '@/components/photo/PhotoImage';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { PHOTO_KIND_LABELS, type Photo } from '@/lib/photos/photo';
import { getSlideTransitionProps } from '../slideTransition';
import { ViewerButton } from './ViewerButton';

const MOUNTED_PHOTO_COUNT = 3;
const MAX_SCALE = 4;
const BUTTON_ZOOM_SCALE = 2.5;

interface FittedPhotoProps {
  photo: Photo;
  frameSize: Size<number>;
  scale?: number;
}

function FittedPhoto({ photo, frameSize, scale = 1 }: FittedPhotoProps): ReactNode {
  const { width, height } = fitContainer(photo.width / photo.height, frameSize);

  return (
    <View className="pointer-events-none" style={{ width: width * scale, height: height * scale }}>
      <PhotoImage isFullResolution photo={photo} className="flex-1" />
    </View>
  );
}

interface PhotoGalleryProps {
  photos: Photo[];
  currentPhoto: Photo;
  /** Appears between the photo and the buttons. */
  caption: ReactNode;
  onIndexChange: (index: number) => void;
}

/** Swipe, pinch and double-tap, with a button for each. */
export function PhotoGallery({
  photos,
  currentPhoto,
  caption,
  onIndexChange,
}: PhotoGalleryProps): ReactNode {
  const galleryRef = useRef<GalleryRefType>(null);
  const { width: windowWidth } = useWindowDimensions();
  const [frameSize, setFrameSize] = useState({ width: windowWidth, height: 0 });
  const [zoomSource, setZoomSource] = useState<'gesture' | 'button' | null>(null);
  const index = photos.indexOf(currentPhoto);
  const photoLabel = `${PHOTO_KIND_LABELS[currentPhoto.kind]} photo, ${index + 1} of ${photos.length}`;

  useAnnouncement(photoLabel);

  function showPhoto(nextIndex: number): void {
    setZoomSource(null);
    galleryRef.current?.setIndex(nextIndex);
    onIndexChange(nextIndex);
  }

  function toggleZoom(): void {
    galleryRef.current?.reset(true);
    setZoomSource(zoomSource ? null : 'button');
  }

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={photoLabel}
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)}
      >
        <Gallery
          ref={galleryRef}
          data={photos}
          initialIndex={index}
          windowSize={MOUNTED_PHOTO_COUNT}
          maxScale={MAX_SCALE}
          tapOnEdgeToItem={false}
          keyExtractor={({ id }) => id}
          renderItem={(photo) => <FittedPhoto photo={photo} frameSize={frameSize} />}
          onIndexChange={onIndexChange}
          onZoomBegin={() => setZoomSource('gesture')}
          onZoomEnd={() => setZoomSource(null)}
          {...getSlideTransitionProps(frameSize.width)}
        />
        {/* Gallery has no method that zooms in, so the button covers it with an enlarged copy. */}
        {zoomSource === 'button' && (
          <View className="absolute inset-0 bg-photo-background">
            <ResumableZoom tapsEnabled={false} maxScale={MAX_SCALE / BUTTON_ZOOM_SCALE}>
              <FittedPhoto photo={currentPhoto} frameSize={frameSize} scale={BUTTON_ZOOM_SCALE} />
            </ResumableZoom>
          </View>
        )}
      </View>
      {caption}
      <View className="flex-row justify-center gap-6 p-4">
        <ViewerButton
          isRepeatable
          glyph={ChevronLeft}
          accessibilityLabel="Previous photo"
          isDisabled={index === 0}
          onPress={() => showPhoto(index - 1)}
        />
        <ViewerButton
          glyph={zoomSource ? ZoomOut : ZoomIn}
          accessibilityLabel={zoomSource ? 'Zoom out' : 'Zoom in'}
          onPress={toggleZoom}
        />
        <ViewerButton
          isRepeatable
          glyph={ChevronRight}
          accessibilityLabel="Next photo"
          isDisabled={index === photos.length - 1}
          onPress={() => showPhoto(index + 1)}
        />
      </View>
    </>
  );
}
