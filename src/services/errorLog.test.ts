import { WriteError } from '@/lib/errors/userFacingError';
import { sessionSchema } from '@/lib/sessions/session';
import { createFakeServices } from '@dev/fakes/createFakeServices';
import { buildSession } from '@test/builders';

function logError(error: unknown) {
  const { errorLog } = createFakeServices();
  errorLog.reportError('saveSession', error);
  return errorLog.readLog();
}

describe('reportError', () => {
  it('logs the time, the operation, the error type and a stack frame', () => {
    expect(logError(new TypeError('message'))).toMatch(
      /^2027-06-19T11:00:00.000Z saveSession\nTypeError\n +at .*errorLog\.test/,
    );
  });

  it('logs the cause with its system code', () => {
    expect(logError(new WriteError(new Error('ENOSPC: write')))).toContain(
      'Caused by Error [ENOSPC]',
    );
  });

  it('logs the path of an invalid field', () => {
    const { error } = sessionSchema.safeParse(buildSession({ plot: 'Secret'.repeat(20) }));

    expect(logError(error)).toContain('too_big: plot');
  });

  it.each([
    ['a message', new Error('Cannot open secret-garden.jpg')],
    ['a message that resembles a stack frame', new Error('Notes\n    at the secret gate 3')],
    ['a cause', new Error('Failed', { cause: new Error('secret') })],
    ['a thrown string', 'secret'],
  ])('omits user text in %s', (_description, error) => {
    expect(logError(error)).not.toContain('secret');
  });

  it('keeps the latest 50,000 characters', () => {
    const { errorLog } = createFakeServices();

    for (let index = 1; index <= 200; index++) errorLog.reportError(`step${index}`, new Error());

    expect(errorLog.readLog()).toHaveLength(50_000);
    expect(errorLog.readLog()).toContain('step200');
  });

  it('writes an entry that a full disk rejected with the next entry', () => {
    const { errorLog, disk } = createFakeServices();
    disk.failWrites();
    errorLog.reportError('firstOperation', new Error());
    disk.allowWrites();

    errorLog.reportError('secondOperation', new Error());

    expect(createFakeServices(disk).errorLog.readLog()).toContain('firstOperation');
  });
});
