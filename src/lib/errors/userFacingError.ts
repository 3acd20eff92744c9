/** An expected failure of a backup, restore or import. message is user-facing text. */
export class UserFacingError extends Error {}

/** Returns defaultMessage for any other error, whose message is technical. */
export function getErrorMessage(error: unknown, defaultMessage: string): string {
  return error instanceof UserFacingError ? error.message : defaultMessage;
}
