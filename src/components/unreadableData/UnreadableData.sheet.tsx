import FileJson from 'lucide-react-native/icons/file-braces';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { showSuccessToast } from '@/feedback/toast';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useRawDataExport } from '@/hooks/useRawDataExport';
import type { SheetControl } from '@/hooks/useSheetControl';
import { formatCount } from '@/lib/count';
import { selectUnreferencedFileUris } from '@/store/unreadableData/unreadableData.selectors';
import { selectUnreadableRecordCount } from '@/store/unreadableData/unreadableData.slice';
import {
  deleteUnreadableData,
  shareUnreferencedPhotos,
} from '@/store/unreadableData/unreadableData.thunks';
import { Button } from '../Button';
import { PhotoImage } from '../photo/PhotoImage';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

const MAX_THUMBNAIL_COUNT = 4;

function describeContents(recordCount: number, photoCount: number): string {
  return [
    recordCount > 0 && formatCount(recordCount, 'damaged record'),
    photoCount > 0 && `${formatCount(photoCount, 'photo')} without a session`,
  ]
    .filter(Boolean)
    .join(' and ');
}

export function UnreadableDataSheet({ control }: { control: SheetControl }): ReactNode {
  const dispatch = useAppDispatch();
  const recordCount = useAppSelector(selectUnreadableRecordCount);
  const fileUris = useAppSelector(selectUnreferencedFileUris);
  const [contentsText] = useState(describeContents(recordCount, fileUris.length));
  const [isConfirming, setIsConfirming] = useState(false);
  const exportRawData = useRawDataExport();
  const { startAction: sharePhotos } = useAsyncAction(
    () => dispatch(shareUnreferencedPhotos()),
    "Couldn't share the photos. Try again.",
  );
  const { startAction: confirmDelete } = useAsyncAction(async () => {
    await dispatch(deleteUnreadableData());
    control.close(() => showSuccessToast('Unreadable data deleted.'));
  });

  if (isConfirming) {
    return (
      <Sheet control={control} title="Delete for good?">
        <Text className="text-muted">
          {`This deletes ${contentsText}, and can't be undone. Your other records stay.`}
        </Text>
        <View className="gap-2">
          <Button variant="danger" label="Delete for good" onPress={confirmDelete} />
          <Button variant="secondary" label="Keep" onPress={() => setIsConfirming(false)} />
        </View>
      </Sheet>
    );
  }
  return (
    <Sheet control={control} title="Unreadable data">
      <Text className="text-muted">
        {`Tilth has kept ${contentsText}. Restoring an earlier backup can bring a session back. New backups leave this data out.`}
      </Text>
      {fileUris.length > 0 && (
        <View className="flex-row gap-2">
          {fileUris.slice(0, MAX_THUMBNAIL_COUNT).map((fileUri) => (
            <PhotoImage
              key={fileUri}
              photo={{ fileUri }}
              className="aspect-square w-[23%] rounded-2xl"
            />
          ))}
        </View>
      )}
      <View className="gap-2">
        {fileUris.length > 0 && (
          <Button glyph={Share} label="Share photos" onPress={() => control.close(sharePhotos)} />
        )}
        {recordCount > 0 && (
          <Button
            variant="secondary"
            glyph={FileJson}
            label="Export raw data"
            onPress={() => control.close(exportRawData)}
          />
        )}
        <Button variant="dangerText" label="Delete" onPress={() => setIsConfirming(true)} />
      </View>
    </Sheet>
  );
}
