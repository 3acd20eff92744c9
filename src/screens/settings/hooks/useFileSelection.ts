import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { hasZipSignature, ZIP_SIGNATURE } from '@/lib/backup/archiveLayout';
import type { PickedFile } from '@/services/filePicker.service';
import { cachePickedFile, discardPickedFile } from '@/store/backup/cachePickedFile';
import type { RootNavigation } from '@/types/routes';

const READ_FAILED_MESSAGE = "The file couldn't be opened. Save it to your phone and try again.";

interface FileSelection {
  /** A native copy cannot be stopped, so 'cancelling' lasts until it settles. */
  status: 'idle' | 'copying' | 'cancelling';
  selectFile: () => void;
  cancelCopy: () => void;
}

/** Picks a file, copies it to the cache, and opens Restore for a ZIP archive or else Import. */
export function useFileSelection(): FileSelection {
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const { filePicker } = useServices();
  const [status, setStatus] = useState<FileSelection['status']>('idle');
  const controllerRef = useRef<AbortController>(null);

  function openFile(fileUri: string, { sizeBytes, fileName }: PickedFile): void {
    const isArchive = hasZipSignature(filePicker.readLeadingBytes(fileUri, ZIP_SIGNATURE.length));
    navigation.navigate(isArchive ? 'Restore' : 'Import', { fileUri, sizeBytes, fileName });
  }

  const { startAction: selectFile } = useAsyncAction(async () => {
    const file = await filePicker.pickFile();
    if (!file) return;

    const controller = new AbortController();
    controllerRef.current = controller;
    if (!file.isCached) setStatus('copying');
    const fileUri = await dispatch(cachePickedFile(file)).finally(() => setStatus('idle'));
    if (controller.signal.aborted) dispatch(discardPickedFile());
    else openFile(fileUri, file);
  }, READ_FAILED_MESSAGE);

  function cancelCopy(): void {
    controllerRef.current?.abort();
    setStatus((currentStatus) => (currentStatus === 'copying' ? 'cancelling' : currentStatus));
  }

  return { status, selectFile, cancelCopy };
}
