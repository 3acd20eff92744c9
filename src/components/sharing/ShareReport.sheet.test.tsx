import { fireEvent, screen } from '@testing-library/react-native';
import type * as Localization from 'expo-localization';
import { TASK_START_DELAY_MS } from '@/hooks/useCancellableTask';
import type { FakeServices } from '@dev/fakes/createFakeServices';
import { buildSession } from '@test/builders';
import { advanceTime, renderApp, restartApp } from '@test/renderApp';
import { findImageSources, readTotals } from '@test/reportExports';
import { doubleTapButton, openTab, pressButton, selectOption } from '@test/userActions';

const SESSION = buildSession({ photoKinds: ['before', 'after'], notes: 'Gate code 1234' });
const APRIL_SESSION = buildSession({ plot: 'Patio', startAt: '2027-04-10T09:00+01:00' });

async function openReport(sessions = [SESSION, APRIL_SESSION]) {
  const services = await renderApp({ sessions });
  await openTab('Stats');
  await pressButton('Report');
  return services;
}

async function openPdfSheet(sessions?: (typeof SESSION)[]) {
  const services = await openReport(sessions);
  await pressButton('Share PDF');
  return services;
}

async function startExport(buttonName = 'Create PDF') {
  await pressButton(buttonName);
  await advanceTime(TASK_START_DELAY_MS);
}

function readSharedText({ fileSharing }: FakeServices) {
  return new TextDecoder().decode(fileSharing.sharedFiles[0]!.bytes);
}

describe('Share PDF', () => {
  it('shares a PDF file that is named after the period', async () => {
    const { fileSharing } = await openPdfSheet();

    await startExport();

    expect(fileSharing.sharedFiles).toMatchObject([
      { fileName: 'weeding-report-june-2027.pdf', mimeType: 'application/pdf' },
    ]);
  });

  it('covers only the selected period', async () => {
    const services = await openPdfSheet();

    await startExport();

    expect(readTotals(readSharedText(services))).toMatchObject({ Sessions: '1' });
  });

  it("uses the paper size of the phone's region", async () => {
    const services = await openPdfSheet();
    const localization = jest.requireMock<typeof Localization>('expo-localization');
    const locale = { ...localization.getLocales()[0], regionCode: 'US' };
    jest.spyOn(localization, 'getLocales').mockReturnValueOnce([locale]);

    await startExport();

    expect(readSharedText(services)).toContain('size: 612pt 792pt');
  });

  it('omits the photos when their switch is off', async () => {
    const services = await openPdfSheet();

    fireEvent.press(screen.getByRole('switch', { name: 'Include photos' }));
    await startExport();

    expect(findImageSources(readSharedText(services))).toEqual([]);
  });

  it('omits the notes when their switch is off', async () => {
    const services = await openPdfSheet();

    fireEvent.press(screen.getByRole('switch', { name: 'Include notes' }));
    await startExport();

    expect(readSharedText(services)).not.toContain('Gate code');
  });

  it('has no switch for sessions without photos or notes', async () => {
    await openPdfSheet([buildSession()]);

    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('is not cancelled by the second tap of a double tap', async () => {
    const { fileSharing, pdfRenderer } = await openPdfSheet();
    pdfRenderer.renderDelayMs = 500;

    await doubleTapButton('Create PDF', 'Cancel');

    expect(fileSharing.sharedFiles).toHaveLength(1);
  });

  it('shares only the second file after a cancellation and a restart of the export', async () => {
    const { fileSharing, pdfRenderer } = await openPdfSheet();
    pdfRenderer.renderDelayMs = 2000;
    await startExport();

    await pressButton('Cancel');
    await startExport();
    await advanceTime(2000);

    expect(fileSharing.sharedFiles).toHaveLength(1);
  });

  it('shows a message when the render fails', async () => {
    const { pdfRenderer } = await openPdfSheet();
    jest.spyOn(pdfRenderer, 'renderPdf').mockRejectedValue(new Error('Native failure'));

    await startExport();

    expect(screen.getByText(/^Couldn't create the PDF\./)).toBeOnTheScreen();
  });

  it('shows a message when the share sheet cannot open', async () => {
    const { fileSharing } = await openPdfSheet();
    jest.spyOn(fileSharing, 'shareFile').mockRejectedValue(new Error('Native failure'));

    await startExport();

    expect(screen.getByText("Couldn't share the file. Try again.")).toBeOnTheScreen();
  });

  it('leaves no file in the cache after the next launch', async () => {
    const services = await openPdfSheet();
    await startExport();

    await restartApp(services);

    expect(services.disk.listFiles('file:///cache')).toEqual([]);
  });
});

describe('Share CSV', () => {
  it('shares the file on Try again after a failed write', async () => {
    const { disk, fileSharing } = await openReport();
    await pressButton('Share CSV');
    disk.failWrites();
    await startExport('Create CSV');

    disk.allowWrites();
    await startExport('Try again');

    expect(fileSharing.sharedFiles).toMatchObject([{ fileName: 'weeding-report-june-2027.csv' }]);
  });
});

describe('an empty selection', () => {
  it.each(['Share PDF', 'Share CSV'])('disables %s', async (name) => {
    await openReport([APRIL_SESSION]);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

describe("History's Share report", () => {
  it('shares the selected format under the name of the subject', async () => {
    const { fileSharing } = await openReport();
    await pressButton(/^Bed 3, .* session$/);
    await pressButton('Share report');

    await selectOption('CSV');
    await startExport('Create CSV');

    expect(fileSharing.sharedFiles).toMatchObject([
      { fileName: 'bed-3-weeding-report-june-2027.csv' },
    ]);
  });
});
