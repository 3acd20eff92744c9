export const SAVE_FAILED_MESSAGE = "Couldn't save. Check free storage.";
const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.';

/** An expected failure. message is user-facing text. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}

/** A failed write to the device's storage. No other error advises the user to free storage. */
export class WriteError extends UserFacingError {
  override name = 'WriteError';

  constructor(cause: unknown, message = SAVE_FAILED_MESSAGE) {
    super(message, { cause });
  }
}

/** Rethrows an error of the synchronous function writeData as a WriteError. */
export function runWrite<Result>(writeData: () => Result, message?: string): Result {
  try {
    return writeData();
  } catch (error) {
    throw new WriteError(error, message);
  }
}

/** Returns defaultMessage for an error whose own message is technical. */
export function getErrorMessage(error: unknown, defaultMessage = UNEXPECTED_ERROR_MESSAGE): string {
  return error instanceof UserFacingError ? error.message : defaultMessage;
}
