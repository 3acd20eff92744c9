import type { SessionFields } from '@/lib/sessions/session';
import { createTestStore } from '@test/createTestStore';
import { importFile, readBackupBytes } from '@test/transfer';
import { createAppStore } from '../createAppStore';
import { saveForm } from './form.thunks';

const FIELDS: SessionFields = {
  plot: 'Gravel drive',
  weedType: 'Dock, Mare’s tail',
  method: 'herbicide',
  startAt: '2027-06-18T08:00:00.000Z',
  endAt: null,
  notes: '',
  peopleCount: 12,
  herbicideProduct: 'Glyphosate',
  herbicideRate: '20 ml/L',
  treatedArea: '40 m²',
  isUntimed: true,
};

async function saveFields() {
  const device = await createTestStore();
  await device.store.dispatch(saveForm('session-1', FIELDS));
  return device;
}

describe('the fields that saveForm stores', () => {
  it('are loaded after a restart', async () => {
    const { services } = await saveFields();

    const store = await createAppStore(services);

    expect(store.getState().sessions).toMatchObject([FIELDS]);
  });

  it('are restored from a backup on another device', async () => {
    const archive = await readBackupBytes(await saveFields());
    const targetDevice = await createTestStore();

    await importFile(targetDevice, archive);

    expect(targetDevice.store.getState().sessions).toMatchObject([FIELDS]);
  });
});
