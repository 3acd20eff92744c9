import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSettingsLink } from '@/hooks/useAppSettingsLink';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useErrorHandler } from '@/hooks/useErrorHandler';
import { useSheetControl } from '@/hooks/useSheetControl';
import type { PhotoKind, PhotoSource } from '@/lib/photos/photo';
import type { PhotoRequest } from '@/lib/sessions/draft';
import { selectTargetPhotos } from '@/store/draft/draft.selectors';
import { pickPhotos } from '@/store/draft/photoImport.thunks';
import { Button } from '../Button';
import { FieldError } from '../FieldError';
import type { Glyph } from '../Icon';
import { ButtonRow } from '../Row';
import { Sheet } from '../Sheet';

interface SourceOptionProps {
  glyph: Glyph;
  title: string;
  description: string;
  isDenied: boolean;
  onPress: () => void;
}

function SourceOption({ isDenied, ...rowProps }: SourceOptionProps): ReactNode {
  const openAppSettings = useAppSettingsLink();

  return (
    <View className="overflow-hidden rounded-[20px] border border-separator">
      <ButtonRow {...rowProps} />
      {isDenied && (
        <View className="gap-3 px-3 pt-1 pb-3">
          <FieldError message="Access denied — enable in Settings to attach photos" />
          <Button variant="secondary" label="Open Settings" onPress={openAppSettings} />
        </View>
      )}
    </View>
  );
}

interface PhotoSourceSheetProps extends Omit<PhotoRequest, 'kind'> {
  onPickerWillOpen?: () => void;
  renderTrigger: (openSheet: (kind: PhotoKind) => void, isPicking: boolean) => ReactNode;
}

/** Offers Camera and Library. It closes before the picker opens, and returns after a denial. */
export function PhotoSourceSheet({
  sessionId,
  target,
  onPickerWillOpen,
  renderTrigger,
}: PhotoSourceSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const sheet = useSheetControl();
  const handleError = useErrorHandler('importPhoto');
  const { photoImports, remainingCount } = useAppSelector((state) =>
    selectTargetPhotos(state, sessionId, target),
  );
  const [kind, setKind] = useState<PhotoKind>('before');
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);

  function openSheet(selectedKind: PhotoKind): void {
    setKind(selectedKind);
    setDeniedSource(null);
    sheet.open();
  }

  async function openPicker(source: PhotoSource): Promise<void> {
    onPickerWillOpen?.();
    const status = await dispatch(pickPhotos({ sessionId, kind, target }, source, handleError));
    if (status !== 'denied') return;
    setDeniedSource(source);
    sheet.open();
  }

  function selectSource(source: PhotoSource): void {
    sheet.close(() => void openPicker(source).catch(handleError));
  }

  return (
    <View>
      {renderTrigger(
        openSheet,
        sheet.isOpen || photoImports.some(({ status }) => status === 'picking'),
      )}
      {sheet.isOpen && (
        <Sheet control={sheet} title={`Add ${kind} photo`}>
          <View className="gap-2.5">
            <SourceOption
              glyph={Camera}
              title="Camera"
              description="Take a photo now"
              isDenied={deniedSource === 'camera'}
              onPress={() => selectSource('camera')}
            />
            <SourceOption
              glyph={Images}
              title="Library"
              description={
                remainingCount > 1 ? `Choose up to ${remainingCount} photos` : 'Choose 1 photo'
              }
              isDenied={deniedSource === 'library'}
              onPress={() => selectSource('library')}
            />
          </View>
        </Sheet>
      )}
    </View>
  );
}
