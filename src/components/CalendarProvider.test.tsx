import { buildSession } from '@test/builders';
import { setTimeZone } from '@test/clock';
import { getSessionRowLabels } from '@test/queries';
import { renderApp, returnToForeground } from '@test/renderApp';

describe('CalendarProvider', () => {
  it('follows a change to a time zone with the same start of today', async () => {
    await renderApp({ sessions: [buildSession({ startAt: '2027-01-18T09:00Z' })] });

    setTimeZone('Africa/Lagos');
    await returnToForeground();

    expect(getSessionRowLabels()).toEqual([expect.stringContaining('18 Jan, 10:00')]);
  });
});
