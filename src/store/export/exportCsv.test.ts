import { buildSession } from '@test/builders';
import { createTestStore, readStoredData } from '@test/createTestStore';
import { exportCsv } from './exportCsv';

describe('exportCsv', () => {
  it('stores lastExportAt only', async () => {
    const { services, store } = await createTestStore({ sessions: [buildSession()] });

    await store.dispatch(exportCsv());

    expect(readStoredData(services).settings).toMatchObject({
      lastExportAt: '2027-06-19T11:00:00.000Z',
      lastBackupAt: null,
    });
  });

  it('stores no lastExportAt when the share sheet cannot open', async () => {
    const { services, store } = await createTestStore({ sessions: [buildSession()] });
    jest.spyOn(services.fileSharing, 'shareFile').mockRejectedValue(new Error('Native failure'));

    await expect(store.dispatch(exportCsv())).rejects.toThrow('Native failure');

    expect(readStoredData(services).settings.lastExportAt).toBeNull();
  });

  it('resolves when only the write of lastExportAt fails', async () => {
    const { services, store } = await createTestStore({ sessions: [buildSession()] });
    services.disk.failWrites(1);

    await expect(store.dispatch(exportCsv())).resolves.toBeUndefined();
  });
});
