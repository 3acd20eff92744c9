import { screen } from '@testing-library/react-native';
import { buildSession } from '@test/builders';
import { advanceTime, renderApp } from '@test/renderApp';
import { buildBackup, encodeText, listCachedFiles, selectFile } from '@test/transfer';
import { openTab, pressButton } from '@test/userActions';

async function openSettings() {
  const services = await renderApp();
  selectFile(services, await buildBackup({ sessions: [buildSession()] }));
  await openTab('Settings');
  return services;
}

describe('Restore or import', () => {
  it('opens Restore for a ZIP archive', async () => {
    await openSettings();

    await pressButton('Restore or import');

    expect(screen.getByRole('heading', { name: 'Restore a backup' })).toBeOnTheScreen();
  });

  it('passes any other file to Import', async () => {
    const services = await openSettings();
    selectFile(services, encodeText('plot,weed_type,start\nBed 3,Dock,2027-06-18'));
    const readBytes = jest.spyOn(services.filePicker, 'readBytes');

    await pressButton('Restore or import');
    await advanceTime(1000);

    expect(readBytes).toHaveBeenCalledWith('file:///cache/picked-file');
  });

  it('shows progress during the copy', async () => {
    const services = await openSettings();
    services.filePicker.copyDelayMs = 1000;

    await pressButton('Restore or import');

    expect(screen.getByRole('progressbar', { name: 'Opening file' })).toBeOnTheScreen();
  });

  it('discards the copy after Cancel', async () => {
    const services = await openSettings();
    services.filePicker.copyDelayMs = 1000;
    await pressButton('Restore or import');

    await pressButton('Cancel');
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Restore or import' })).toBeEnabled();
    expect(listCachedFiles(services)).toEqual([]);
  });

  it('does not mention storage for a provider error', async () => {
    const services = await openSettings();
    jest.spyOn(services.filePicker, 'copyToCache').mockRejectedValue(new Error('Unavailable'));

    await pressButton('Restore or import');

    expect(screen.getByRole('alert')).toHaveTextContent(
      "The file couldn't be opened. Save it to your phone and try again.",
    );
  });

  it('opens the picker once for each shouldStartImport request', async () => {
    const pickFile = jest.spyOn((await renderApp()).filePicker, 'pickFile');

    await pressButton(/^Restore/);
    await openTab('Records');
    await pressButton(/^Restore/);
    await openTab('Records');
    await openTab('Settings');

    expect(pickFile).toHaveBeenCalledTimes(2);
  });
});
