import { screen } from '@testing-library/react-native';
import type { StoredData } from '@/store/persistence/storageFormat';
import { buildPhoto, buildReminder, buildSession } from '@test/builders';
import { createSeededServices, readStoredData } from '@test/createTestStore';
import { getLabels, getSessionRowLabels } from '@test/queries';
import { advanceTime, launchApp, renderApp } from '@test/renderApp';
import {
  buildArchive,
  buildBackup,
  encodeText,
  listCachedFiles,
  removeEntry,
  selectFile,
  type Bytes,
} from '@test/transfer';
import { openTab, pressButton } from '@test/userActions';

async function startTask(buttonName: string) {
  await pressButton(buttonName);
  await advanceTime(300);
}

async function openSettings(bytes: Bytes, data?: Partial<StoredData>) {
  const services = await renderApp(data);
  selectFile(services, bytes);
  await openTab('Settings');
  return services;
}

async function openFile(bytes: Bytes, data?: Partial<StoredData>) {
  const services = await openSettings(bytes, data);
  await startTask('Restore or import');
  return services;
}

function buildFullBackup() {
  return buildBackup({
    sessions: [
      buildSession({ id: 'b', photos: [buildPhoto({ id: 'p1', sessionId: 'b' })] }),
      buildSession({ id: 'a', plot: 'Path' }),
    ],
    reminders: [buildReminder()],
  });
}

function buildCsv(...rows: string[]) {
  return encodeText(['plot,weed_type,start', ...rows].join('\n'));
}

describe('Restore a backup, on the empty Records tab', () => {
  it('restores the sessions and lists them', async () => {
    selectFile(await renderApp(), await buildFullBackup());

    await startTask('Restore a backup');
    await startTask('Restore');
    await pressButton('View records');

    expect(getSessionRowLabels()).toEqual([
      'Bed 3, Bindweed, Hoeing, Yesterday, 09:00, 1 h 25 min',
      'Path, Bindweed, Hoeing, Yesterday, 09:00, 1 h 25 min',
    ]);
  });

  it('opens the picker once for each tap', async () => {
    const pickFile = jest.spyOn((await renderApp()).filePicker, 'pickFile');

    await pressButton('Restore a backup');
    await openTab('Records');
    await pressButton('Restore a backup');
    await openTab('Records');
    await openTab('Settings');

    expect(pickFile).toHaveBeenCalledTimes(2);
  });
});

describe('reading a file', () => {
  it('shows the busy state before it reads', async () => {
    const services = await openSettings(buildCsv('Bed 3,Dock,2027-06-18'));
    const readBytes = jest.spyOn(services.filePicker, 'readBytes');

    await pressButton('Restore or import');

    expect(screen.getByRole('progressbar', { name: 'Checking its contents' })).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('shows no preview and leaves no file after Cancel', async () => {
    const services = await openSettings(await buildFullBackup());
    await pressButton('Restore or import');

    await startTask('Cancel');

    expect(getLabels('summary')).toEqual([]);
    expect(listCachedFiles(services)).toEqual([]);
  });

  it('names the cause of a refusal', async () => {
    await openFile(buildArchive({ 'xl/workbook.xml': '<workbook/>' }));

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This is a spreadsheet, not a CSV file. Open it in your spreadsheet app, save it as “CSV UTF-8” and choose that file.',
    );
  });

  it('reads another file after a refusal', async () => {
    const services = await openFile(encodeText(''));
    selectFile(services, await buildFullBackup());

    await startTask('Choose another file');

    expect(screen.getByText('Restore backup?')).toBeOnTheScreen();
  });
});

describe('a backup', () => {
  it('previews its counts', async () => {
    const unchangedSession = buildSession();
    const backup = await buildBackup({
      sessions: [
        unchangedSession,
        buildSession({ id: 'a', updatedAt: '2027-06-19T08:00:00.000Z' }),
        buildSession({ photoKinds: ['before', 'after', 'after'] }),
        buildSession(),
      ],
      reminders: [buildReminder()],
    });

    await openFile(backup, { sessions: [unchangedSession, buildSession({ id: 'a' })] });

    expect(getLabels('summary')).toEqual([
      'New sessions: 2',
      'Updated: 1',
      'Unchanged: 1',
      'Rejected: 0',
      'New photos: 3',
      'New reminders: 1',
    ]);
  });

  it('lists a photo that would exceed the limit', async () => {
    await openFile(await buildFullBackup(), {
      sessions: [buildSession({ id: 'b', photoKinds: Array(10).fill('after') })],
    });

    expect(getLabels('listitem')).toEqual([
      'Bed 3 · 18 Jun: The before photo added 18 Jun at 09:00 would go over the limit of 10 photos.',
    ]);
  });

  it('warns of a photo that it has no file for', async () => {
    await openFile(removeEntry(await buildFullBackup(), 'p1.jpg'));

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This backup has no file for 1 photo, which will show as “Photo unavailable”.',
    );
  });

  it('changes nothing when the preview is closed', async () => {
    const services = await openFile(await buildFullBackup());

    await pressButton('Close');

    expect(readStoredData(services)).toMatchObject({ sessions: [], reminders: [] });
    expect([...services.disk.files.keys()]).toEqual([]);
  });

  it('changes nothing after Cancel during unpacking', async () => {
    const services = await openFile(await buildFullBackup());
    services.backupArchive.entryDelayMs = 100;
    await startTask('Restore');

    await startTask('Cancel');

    expect(readStoredData(services)).toMatchObject({ sessions: [], reminders: [] });
    expect([...services.disk.files.keys()]).toEqual([]);
  });

  it('says what was restored', async () => {
    await openFile(await buildFullBackup());

    await startTask('Restore');

    expect(screen.getByRole('alert')).toHaveTextContent(
      '2 sessions, 1 photo and 1 reminder restored.',
    );
  });

  it('leaves no temporary file after a restore', async () => {
    const services = await openFile(await buildFullBackup());

    await startTask('Restore');
    await pressButton('Close');

    expect(listCachedFiles(services)).toEqual([]);
  });

  it('explains reminders that a denied permission left out', async () => {
    const services = await openFile(await buildFullBackup());
    services.reminderScheduler.permission = 'denied';

    await startTask('Restore');

    expect(
      screen.getByRole('alert', { name: /^1 reminder couldn't be set\. Allow notifications/ }),
    ).toBeOnTheScreen();
  });

  it('offers the system settings after a denied permission', async () => {
    const services = await openFile(await buildFullBackup());
    services.reminderScheduler.permission = 'denied';
    const openAppSettings = jest.spyOn(services.systemSettings, 'openAppSettings');
    await startTask('Restore');

    await pressButton('Open phone settings');

    expect(openAppSettings).toHaveBeenCalledTimes(1);
  });

  it('has nothing to restore when the phone holds everything', async () => {
    const sessions = [buildSession({ photoKinds: ['before'] })];

    await openFile(await buildBackup({ sessions }), { sessions });

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  describe('that fills the disk after one session', () => {
    async function interruptRestore() {
      const services = await openFile(await buildFullBackup());
      services.disk.failWrites(3);
      await startTask('Restore');
      return services;
    }

    it('says how many sessions were restored', async () => {
      await interruptRestore();

      expect(screen.getByRole('alert')).toHaveTextContent(
        "Couldn't save. Check free storage. 1 of 2 sessions restored, and nothing was lost. Try again to finish the rest.",
      );
    });

    it('finishes on Try again', async () => {
      const services = await interruptRestore();
      services.disk.allowWrites();

      await startTask('Try again');

      expect(readStoredData(services).sessions).toHaveLength(2);
    });
  });
});

describe('a CSV file', () => {
  function openMixedCsv() {
    const storedSession = buildSession({
      method: 'manual_pulling',
      startAt: '2027-06-01T12:00+01:00',
      endAt: null,
    });
    return openFile(buildCsv('Bed 3,Bindweed,2027-06-01', 'Path,Dock,2027-06-02', 'Path,Dock,'), {
      sessions: [storedSession],
    });
  }

  it('previews its counts', async () => {
    await openMixedCsv();

    expect(getLabels('summary')).toEqual([
      'New sessions: 1',
      'Rejected rows: 1',
      'Already in Tilth, not changed: 1',
    ]);
  });

  it('lists a rejected row with its number and cause', async () => {
    await openMixedCsv();

    expect(getLabels('listitem')).toEqual(['Row 4: Start is empty. Enter the date you weeded.']);
  });

  it('imports the rows that are not rejected', async () => {
    const services = await openMixedCsv();

    await startTask('Import 1 session');

    expect(readStoredData(services).sessions).toMatchObject([{ plot: 'Path' }, { plot: 'Bed 3' }]);
  });

  it('shows 3,000 rejected rows ten at a time', async () => {
    await openFile(buildCsv(...Array(3000).fill('Path,Dock,')));

    await pressButton('Next page');

    expect(screen.getByText('11–20 of 3,000')).toBeOnTheScreen();
    expect(getLabels('listitem')).toHaveLength(10);
  });

  it.each([
    ['3 Apr (day first)', '2027-04-03T11:00:00.000Z'],
    ['4 Mar (month first)', '2027-03-04T12:00:00.000Z'],
  ])('imports 03/04/2027 as the answer "%s"', async (answer, expectedStartAt) => {
    const services = await openFile(buildCsv('Bed 3,Dock,03/04/2027'));

    await startTask(answer);
    await startTask('Import 1 session');

    expect(readStoredData(services).sessions).toMatchObject([{ startAt: expectedStartAt }]);
  });
});

describe('restoring a missing photo file', () => {
  it('replaces the placeholder on Records', async () => {
    const data = { sessions: [buildSession({ photoKinds: ['before'] })] };
    const services = createSeededServices(data);
    services.photoStorage.deleteAllFiles();
    selectFile(services, await buildBackup(data));
    await launchApp(services);

    await openTab('Settings');
    await startTask('Restore or import');
    await startTask('Restore');
    await pressButton('View records');

    expect(screen.queryByText('Photo unavailable')).not.toBeOnTheScreen();
  });
});

describe('CSV preview notices', () => {
  it('names the columns that are left out', async () => {
    await openFile(encodeText('plot,weed_type,start,Hours,\nPath,Dock,2027-06-18,2,'));

    expect(screen.getByRole('alert')).toHaveTextContent(/^Columns left out: “Hours”\./);
  });

  it('counts the sessions that are longer than 24 hours', async () => {
    await openFile(encodeText('plot,weed_type,start,end\nPath,Dock,2026-06-18,2062-06-18 13:00'));

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^1 session would last longer than 24 hours/,
    );
  });
});
