import { fireEvent, screen } from '@testing-library/react-native';
import { buildSession } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { decodeText } from '@test/transfer';
import { openTab, pressButton } from '@test/userActions';

const ROW_NAME = /^Export CSV/;

async function openSettings(sessions = [buildSession()]) {
  const services = await renderApp({ sessions });
  await openTab('Settings');
  return services;
}

describe('Export CSV', () => {
  it('is disabled without sessions', async () => {
    await openSettings([]);

    expect(screen.getByRole('button', { name: 'No sessions to export yet' })).toBeDisabled();
  });

  it('shows the date of the last export', async () => {
    await openSettings();

    await pressButton(ROW_NAME);

    expect(screen.getByText('Last exported 19 Jun')).toBeOnTheScreen();
  });

  it('ignores a second tap while the first is in progress', async () => {
    const services = await openSettings();

    fireEvent.press(screen.getByRole('button', { name: ROW_NAME }));
    await pressButton(ROW_NAME);

    expect(services.fileSharing.sharedFiles).toHaveLength(1);
  });

  it('shows an error when the file cannot be written', async () => {
    const services = await openSettings();
    services.disk.failWrites();

    await pressButton(ROW_NAME);

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't export. Check free storage.");
  });
});

describe('Export detailed CSV', () => {
  it('is absent while no session has a detailed field', async () => {
    await openSettings();

    expect(screen.queryByRole('button', { name: /^Export detailed CSV/ })).not.toBeOnTheScreen();
  });

  it.each([
    [/^Export detailed CSV/, 'weeding-sessions-detailed-2027-06-19.csv', 14],
    [ROW_NAME, 'weeding-sessions-2027-06-19.csv', 9],
  ])('%s shares %s with %i columns', async (rowName, fileName, columnCount) => {
    const { fileSharing } = await openSettings([buildSession({ peopleCount: 3 })]);

    await pressButton(rowName);

    const file = fileSharing.sharedFiles.find((sharedFile) => sharedFile.fileName === fileName);
    expect(decodeText(file!.bytes).split('\r\n')[0]?.split(',')).toHaveLength(columnCount);
  });
});
