import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSettingsLink } from '@/hooks/useAppSettingsLink';
import type { PhotoImport } from '@/hooks/usePhotoImport';
import type { PhotoKind, PhotoSource } from '@/lib/photos/photo';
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

interface PhotoSourceSheetProps {
  kind: PhotoKind;
  photoImport: PhotoImport;
  onClose: () => void;
}

/** Offers Camera and Library. It is hidden while the picker is open, and returns after a denial. */
export function PhotoSourceSheet({ kind, photoImport, onClose }: PhotoSourceSheetProps): ReactNode {
  const { remainingCount, pickPhotos, endDraft } = photoImport;
  const [selectedSource, setSelectedSource] = useState<PhotoSource | null>(null);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);

  async function openPicker(source: PhotoSource): Promise<void> {
    const { status } = await pickPhotos(kind, source);
    if (status !== 'denied') {
      onClose();
      return;
    }
    setDeniedSource(source);
    setSelectedSource(null);
  }

  // On iOS, a picker that is launched during the sheet's dismissal can hang.
  function handleDismissed(): void {
    if (selectedSource) {
      void openPicker(selectedSource);
      return;
    }
    endDraft();
    onClose();
  }

  return (
    <Sheet
      title={`Add ${kind} photo`}
      shouldDismiss={selectedSource !== null}
      onDismissed={handleDismissed}
    >
      <View className="gap-2.5">
        <SourceOption
          glyph={Camera}
          title="Camera"
          description="Take a photo now"
          isDenied={deniedSource === 'camera'}
          onPress={() => setSelectedSource('camera')}
        />
        <SourceOption
          glyph={Images}
          title="Library"
          description={
            remainingCount > 1 ? `Choose up to ${remainingCount} photos` : 'Choose 1 photo'
          }
          isDenied={deniedSource === 'library'}
          onPress={() => setSelectedSource('library')}
        />
      </View>
    </Sheet>
  );
}
