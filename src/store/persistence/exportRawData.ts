import { runWrite } from '@/lib/errors/userFacingError';
import { formatIsoDate } from '@/lib/time/dateTime';
import type { Services } from '@/services/services';

/** Shares every stored value unparsed, so that data the app cannot load can still be recovered. */
export async function exportRawData({ keyValueStorage, fileSharing }: Services): Promise<void> {
  const entries = keyValueStorage.getAllKeys().map((key) => [key, keyValueStorage.getString(key)]);
  const text = JSON.stringify(Object.fromEntries(entries), null, 2);
  const fileName = `tilth-raw-data-${formatIsoDate(new Date())}.json`;
  const uri = runWrite(() => fileSharing.writeExportFile(fileName, text));
  await fileSharing.shareFile(uri, 'application/json');
}
