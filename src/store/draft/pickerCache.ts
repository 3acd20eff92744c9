import type { AppThunk } from '../types';

/** Empties the picker's cache, whose originals hold GPS data, unless an import needs it. */
export function deleteUnusedPickerImages(): AppThunk {
  return (_dispatch, getState, { persistence, photoPicker, errorLog }) => {
    const drafts = [getState().draft, persistence.adapter.getStoredData().draft];
    if (drafts.some(({ photoImports }) => photoImports.length > 0)) return;
    errorLog.tryOperation('deleteCachedImages', photoPicker.deleteCachedImages);
  };
}
