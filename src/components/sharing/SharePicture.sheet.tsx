import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCalendar } from '@/hooks/useCalendar';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useServices } from '@/hooks/useServices';
import type { SheetControl } from '@/hooks/useSheetControl';
import type { Comparison } from '@/lib/photos/comparison';
import { PHOTO_KINDS } from '@/lib/photos/photo';
import { createPictureCaption } from '@/lib/reports/pictureCaption';
import { writePictureFile } from '@/store/export/writePictureFile';
import { selectNameGroup } from '@/store/sessions/sessions.selectors';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { PictureFooter } from './PictureFooter';
import { PictureFrame } from './PictureFrame';
import { convertToPoints } from './pictureLayout';
import { PicturePhoto } from './PicturePhoto';
import { useShareAfterClose } from './useShareAfterClose';

const UNAVAILABLE_MESSAGE =
  'A photo is unavailable, and the picture needs both. Restore a backup that has it, or replace the photo.';

/** Two landscape photos are stacked, because side by side they would lose half of their width. */
const STACKED_LAYOUT = { aspectRatio: 3 / 4, flexDirection: 'column' } as const;
const SIDE_BY_SIDE_LAYOUT = { aspectRatio: 1, flexDirection: 'row' } as const;

interface SharePictureSheetProps {
  control: SheetControl;
  comparison: Comparison;
}

/** Shows the before-and-after picture, and shares it. */
export function SharePictureSheet({ control, comparison }: SharePictureSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const formatter = useCalendar();
  const title = useIsNarrowLayout() ? 'Before and after' : 'Share before and after';
  const { photoStorage, viewCapture } = useServices();
  const { before, after } = comparison;
  const plotGroup = useAppSelector((state) => selectNameGroup(state, 'plot', after.session.plot));
  const captureRef = useRef<View>(null);
  const [isDisplayed, setIsDisplayed] = useState({ before: false, after: false });
  const [hasUnreadablePhoto, setHasUnreadablePhoto] = useState(false);
  const shareFile = useShareAfterClose(control);
  const { startAction: sharePicture, isPending } = useAsyncAction(async () => {
    const base64Jpeg = await viewCapture.captureJpeg(captureRef);
    shareFile(dispatch(writePictureFile(comparison, base64Jpeg)));
  }, "Couldn't create the picture. Try again.");

  const caption = createPictureCaption(comparison, plotGroup?.sessions ?? [], formatter);
  const isLandscape = [before, after].every(({ photo }) => photo.width > photo.height);
  const { aspectRatio, flexDirection } = isLandscape ? STACKED_LAYOUT : SIDE_BY_SIDE_LAYOUT;
  const images = PHOTO_KINDS.flatMap((kind) => {
    const uri = photoStorage.getImageUri(comparison[kind].photo.fileUri);
    return uri === null ? [] : { kind, uri };
  });

  return (
    <Sheet control={control} title={title} isDismissible={!isPending}>
      {hasUnreadablePhoto || images.length < PHOTO_KINDS.length ? (
        <Notice tone="error" message={UNAVAILABLE_MESSAGE} />
      ) : (
        <>
          <PictureFrame
            captureRef={captureRef}
            aspectRatio={aspectRatio}
            accessibilityLabel={`Picture of ${caption.plot} before and after, ${caption.weeds}, ${caption.dates}, ${caption.work}`}
          >
            <View
              className="flex-1 bg-highlight-foreground"
              style={{ flexDirection, gap: convertToPoints(2) }}
            >
              {images.map(({ kind, uri }) => (
                <PicturePhoto
                  key={kind}
                  kind={kind}
                  uri={uri}
                  onDisplay={() => setIsDisplayed((previous) => ({ ...previous, [kind]: true }))}
                  onError={() => setHasUnreadablePhoto(true)}
                />
              ))}
            </View>
            <PictureFooter caption={caption} />
          </PictureFrame>
          <Button
            glyph={Share}
            label={isPending ? 'Creating picture…' : 'Share picture'}
            isDisabled={isPending || control.isClosing || !isDisplayed.before || !isDisplayed.after}
            onPress={sharePicture}
          />
        </>
      )}
    </Sheet>
  );
}
