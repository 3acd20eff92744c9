import { fireEvent, screen } from '@testing-library/react-native';
import { formatSessionsCsv } from '@/lib/csv/formatSessionsCsv';
import type { StoredData } from '@/store/persistence/storageFormat';
import { buildSession } from '@test/builders';
import { readStoredData } from '@test/createTestStore';
import { getLabels, getSessionRowLabels } from '@test/queries';
import { advanceTime, renderApp } from '@test/renderApp';
import { encodeText, listCachedFiles, selectFile } from '@test/transfer';
import { enterText, openTab, pressButton, selectOption } from '@test/userActions';

const CSV =
  'Date,Site,Species,Hours\n2026-06-18,Path,Dock,1.5\n2026-05-14,Veg,Dock,2\n,Path,Dock,1';

async function startTask(buttonName: string | RegExp) {
  await pressButton(buttonName);
  await advanceTime(1000);
  await advanceTime(1000);
}

async function openFile(text: string, data?: Partial<StoredData>) {
  const services = await renderApp(data);
  selectFile(services, encodeText(text));
  await openTab('Settings');
  await startTask(/^Restore or import/);
  return services;
}

async function openPreview(text: string, data?: Partial<StoredData>) {
  const services = await openFile(text, data);
  await startTask('Preview');
  return services;
}

async function finishImport() {
  await pressButton('Preview');
  await startTask(/^Import \d+ session/);
}

describe('reading the file', () => {
  it('shows the cause of a rejection', async () => {
    await openFile('plot,weed_type,start');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This file has column headings, but no sessions under them.',
    );
  });

  it('reads another file after a rejection', async () => {
    selectFile(await openFile('plot,weed_type,start'), encodeText(CSV));

    await startTask('Choose another file');

    expect(screen.getByRole('heading', { name: 'Match your columns' })).toBeOnTheScreen();
  });

  it('deletes the cached file when the screen closes', async () => {
    const services = await openFile(CSV);

    await pressButton('Back');

    expect(listCachedFiles(services)).toEqual([]);
  });

  it('skips the matching step for a Tilth export', async () => {
    await openFile(formatSessionsCsv([buildSession()]));

    expect(screen.getByRole('button', { name: 'Import 1 session' })).toBeOnTheScreen();
  });
});

describe('the matching step', () => {
  it('lists each column with sample values, and checks the suggested one', async () => {
    await openFile(CSV);

    await pressButton('Plot, Site');

    expect(screen.getByRole('radio', { name: 'Site, Path, Veg' })).toBeChecked();
  });

  it('shows an error at a required field without a column', async () => {
    await openPreview('Date,Weed\n2026-06-18,Dock');

    expect(
      screen.getByText('Choose the column with the plot, or enter one for all rows.'),
    ).toBeOnTheScreen();
  });

  it('applies one plot to all rows', async () => {
    const services = await openFile('Date,Weed\n2026-06-18,Dock');

    await pressButton('Plot, Choose');
    await enterText('Plot for all rows', 'Allotment');
    await pressButton('Done');
    await finishImport();

    expect(readStoredData(services).sessions).toMatchObject([{ plot: 'Allotment' }]);
  });

  it('applies the selected unit to a bare duration', async () => {
    await openFile('Date,Plot,Weed,Duration\n2026-06-18,Path,Dock,2');

    await selectOption('Hours');

    expect(screen.getByText('2 means 2 h')).toBeOnTheScreen();
  });

  it('applies the methods selected for unknown values', async () => {
    const services = await openFile(
      'Date,Plot,Weed,Method\n2026-06-18,A,Dock,Goat\n2026-06-17,A,Dock,Flame\n2026-06-16,A,Dock,Mulch',
    );

    await pressButton('Goat, Choose');
    await selectOption('Mowing');
    await pressButton('Use Other for the rest');
    await finishImport();

    expect(readStoredData(services).sessions.map(({ method }) => method)).toEqual([
      'mowing',
      'other',
      'other',
    ]);
  });

  it('adds another column to the notes', async () => {
    const services = await openFile('Date,Plot,Weed,Weather\n2026-06-18,Path,Dock,Sunny');

    fireEvent.press(screen.getByRole('switch', { name: 'Add Weather to the notes' }));
    await finishImport();

    expect(readStoredData(services).sessions).toMatchObject([{ notes: 'Weather: Sunny' }]);
  });

  it('keeps its choices after Back from the preview', async () => {
    await openFile(CSV);
    await selectOption('Minutes');
    await pressButton('Preview');

    await pressButton('Back');

    expect(screen.getByRole('radio', { name: 'Minutes' })).toBeChecked();
  });
});

describe('the date order', () => {
  it.each([
    ['Day first, 03/04/2027 is 3 April 2027', '2027-04-03T11:00:00.000Z'],
    ['Month first, 03/04/2027 is 4 March 2027', '2027-03-04T12:00:00.000Z'],
  ])('follows the answer "%s"', async (answer, startAt) => {
    const services = await openPreview('Date,Plot,Weed\n03/04/2027,Path,Dock');

    await selectOption(answer);
    await finishImport();

    expect(readStoredData(services).sessions).toMatchObject([{ startAt }]);
  });

  it('is stated in the preview', async () => {
    await openPreview('Date,Plot,Weed\n26-06-18,Path,Dock');

    expect(screen.getByText('Dates are day first')).toBeOnTheScreen();
  });

  it('changes to year first', async () => {
    await openPreview('Date,Plot,Weed\n26-06-18,Path,Dock');

    await pressButton('Change date order');
    await selectOption(/^Year first/);

    expect(screen.getByText('18 June 2026')).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  it('shows the date range and the total time', async () => {
    await openPreview(CSV);

    expect(screen.getByText('14 May 2026 – 18 June 2026 · 3 h 30 min')).toBeOnTheScreen();
  });

  it('stores nothing', async () => {
    expect(readStoredData(await openPreview(CSV)).sessions).toEqual([]);
  });

  it.each([
    ['2026-06-18,', 'Will start at noon'],
    ['2026-06-18 23:30,00:15', 'Row 2 will end on the next day'],
    ['2026-06-18 09:00,2026-06-20 09:00', '1 row has 12 hours or more'],
    ['2026-06-18,,Sunny', '1 column left out'],
  ])('for the cells %j shows %j', async (cells, expectedText) => {
    await openPreview(`Plot,Weed,Start,End,Weather\nPath,Dock,${cells}`);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('counts a row that equals a typed session', async () => {
    await openPreview(
      'Plot,Weed,Method,Start,Minutes\nBed 3,Bindweed,Hoe,2027-06-18 09:00,85\nPath,Dock,,2027-06-02,',
      { sessions: [buildSession()] },
    );

    expect(screen.getByText('1 session already in Tilth')).toBeOnTheScreen();
  });

  it('reports a file with nothing new', async () => {
    const sessions = [buildSession()];

    await openFile(formatSessionsCsv(sessions), { sessions });

    expect(screen.getByText('Nothing new to import')).toBeOnTheScreen();
  });

  it('lists a rejected row with its number and cause', async () => {
    await openPreview(CSV);

    await pressButton(/^1 row can't be read/);

    expect(getLabels('listitem')).toEqual(['Row 4: Start is empty. Enter the date you weeded.']);
  });

  it('paginates 3,000 rejected rows', async () => {
    await openPreview(`plot,weed_type,start\n${'Path,Dock,\n'.repeat(3000)}`);

    await pressButton('Next page');

    expect(screen.getByText('11–20 of 3,000')).toBeOnTheScreen();
  });

  it('opens the picker when no row can be read', async () => {
    selectFile(await openPreview('plot,weed_type,start\nPath,Dock,soon'), encodeText(CSV));

    await startTask('Choose another file');

    expect(screen.getByRole('button', { name: 'Plot, Site' })).toBeOnTheScreen();
  });
});

describe('the result', () => {
  it('lists the rejected rows', async () => {
    await openFile(CSV);

    await finishImport();

    expect(getLabels('listitem')).toEqual(['Row 4: Start is empty. Enter the date you weeded.']);
  });

  it('opens Records with the accepted rows', async () => {
    await openFile(CSV);
    await finishImport();

    await pressButton('View records');

    expect(getSessionRowLabels()).toEqual([
      'Path, Dock, Manual pulling, 18 Jun 2026, 12:00, 1 h 30 min',
      'Veg, Dock, Manual pulling, 14 May 2026, 12:00, 2 h',
    ]);
  });

  it('deletes the imported sessions on Undo import', async () => {
    const services = await openFile(CSV, { sessions: [buildSession({ id: 'a' })] });
    await finishImport();

    await startTask('Undo import');

    expect(readStoredData(services).sessions).toMatchObject([{ id: 'a' }]);
  });

  describe('after a failed write', () => {
    async function interruptImport() {
      const services = await openFile(CSV);
      services.disk.failWrites(1);
      await finishImport();
      return services;
    }

    it('counts the stored sessions', async () => {
      await interruptImport();

      expect(screen.getByText('1 of 2 imported')).toBeOnTheScreen();
    });

    it('finishes on Try again', async () => {
      (await interruptImport()).disk.allowWrites();

      await startTask('Try again');

      expect(screen.getByText('2 sessions added')).toBeOnTheScreen();
    });
  });
});
