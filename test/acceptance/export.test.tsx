import { buildSession } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { decodeText } from '@test/transfer';
import { openTab, pressButton } from '@test/userActions';

describe('Acceptance 10: CSV export', () => {
  async function exportTwoSessions() {
    const services = await renderApp({
      sessions: [
        buildSession({ id: 'a' }),
        buildSession({ id: 'b', plot: 'Path', startAt: '2027-06-19T11:15+01:00', endAt: null }),
      ],
    });
    await openTab('Settings');
    await pressButton(/^Export CSV/);
    return services.fileSharing.sharedFiles;
  }

  it('opens the share sheet with one CSV file', async () => {
    expect(await exportTwoSessions()).toMatchObject([
      { fileName: 'weeding-sessions-2027-06-19.csv', mimeType: 'text/csv' },
    ]);
  });

  it('has a header and two rows, with no end or duration for the session in progress', async () => {
    const [file] = await exportTwoSessions();

    expect(decodeText(file!.bytes).split('\r\n')).toEqual([
      '\ufeff"id","plot","weed_type","method","start","end","duration_minutes","notes","photo_count"',
      '"b","Path","Bindweed","hoeing","2027-06-19T11:15:00+01:00","","","","0"',
      '"a","Bed 3","Bindweed","hoeing","2027-06-18T09:00:00+01:00","2027-06-18T10:25:00+01:00","85","","0"',
      '',
    ]);
  });
});
