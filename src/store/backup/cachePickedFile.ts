import { assertFreeSpace } from '@/lib/transfer/transferLimits';
import type { PickedFile } from '@/services/filePicker.service';
import type { Services } from '@/services/services';
import type { AppThunk } from '../types';
import { assertWritable } from './assertWritable';

export function discardPickedFile(): AppThunk {
  return (_dispatch, _getState, { errorLog, filePicker }) =>
    errorLog.tryOperation('deleteCachedFile', filePicker.deleteCachedFile);
}

async function copyToCache(file: PickedFile, services: Services): Promise<string> {
  try {
    return await services.filePicker.copyToCache(file.uri);
  } catch (error) {
    assertWritable(services.backupArchive, file.sizeBytes);
    throw error;
  }
}

/** Resolves with the URI of file in the cache. A rejection leaves no file. */
export function cachePickedFile(file: PickedFile): AppThunk<Promise<string>> {
  return async (dispatch, _getState, services) => {
    if (file.isCached) return file.uri;
    const { backupArchive, errorLog } = services;
    assertFreeSpace(file.sizeBytes, await backupArchive.getFreeSpaceBytes());
    try {
      return await copyToCache(file, services);
    } catch (error) {
      dispatch(discardPickedFile());
      errorLog.tryOperation('deleteTemporaryFiles', backupArchive.deleteTemporaryFiles);
      throw error;
    }
  };
}
