import { describeError } from '@/lib/errors/describeError';
import type { TextFile } from './textFile.service';

const MAX_LOG_LENGTH = 50_000;

/** A local, size-capped log that holds none of the user's text. */
export interface ErrorLog {
  /** operationName must be a constant. Never throws. */
  reportError: (operationName: string, error: unknown) => void;
  /** Runs an operation whose failure the user need not see. Returns undefined when it throws. */
  tryOperation: <Result>(operationName: string, runOperation: () => Result) => Result | undefined;
  /** Returns the entries, oldest first. */
  readLog: () => string;
  clearLog: () => void;
}

function formatEntry(operationName: string, error: unknown): string {
  return `${new Date().toISOString()} ${operationName}\n${describeError(error)}\n\n`;
}

export function createErrorLog(file: TextFile): ErrorLog {
  /** The entries that a full disk rejected. The next report writes them. */
  let unwrittenText = '';

  function readLog(): string {
    return ((file.readText() ?? '') + unwrittenText).slice(-MAX_LOG_LENGTH);
  }

  function reportError(operationName: string, error: unknown): void {
    unwrittenText = (unwrittenText + formatEntry(operationName, error)).slice(-MAX_LOG_LENGTH);
    try {
      file.writeText(readLog());
      unwrittenText = '';
    } catch (writeError) {
      unwrittenText += formatEntry('reportError', writeError);
    }
  }

  return {
    reportError,
    tryOperation: (operationName, runOperation) => {
      try {
        return runOperation();
      } catch (error) {
        reportError(operationName, error);
        return undefined;
      }
    },
    readLog,
    clearLog: () => {
      unwrittenText = '';
      file.deleteFile();
    },
  };
}
