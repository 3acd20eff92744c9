import { z } from 'zod';

const MAX_FRAME_COUNT = 8;
const MAX_ISSUE_COUNT = 8;
const MAX_CAUSE_DEPTH = 4;
const STACK_FRAME_PATTERN = /^\s+at .*(?:\d|native)\)?$/;
const SYSTEM_CAUSE_PATTERN =
  /\b(?:E(?:NOSPC|NOENT|ACCES|PERM|IO|EXIST|NOMEM|ROFS)|No space left on device|OutOfMemoryError)\b/;

function getErrorCode(error: Error): string | undefined {
  if ('code' in error && typeof error.code === 'string') return error.code;
  return SYSTEM_CAUSE_PATTERN.exec(error.message)?.[0];
}

function describeIssues(error: Error): string[] {
  if (!(error instanceof z.ZodError)) return [];
  return error.issues
    .slice(0, MAX_ISSUE_COUNT)
    .map(({ code, path }) => `    ${code}: ${path.join('.')}`);
}

function getStackFrames({ stack = '', message }: Error): string[] {
  const lines = stack.replace(message, '').split('\n');
  return lines.filter((line) => STACK_FRAME_PATTERN.test(line)).slice(0, MAX_FRAME_COUNT);
}

// instanceof is false for an error from another realm.
function isError(value: unknown): value is Error {
  return typeof value === 'object' && value !== null && 'name' in value && 'message' in value;
}

/**
 * Returns the type, code, invalid field paths and stack frames of error and its causes. Messages
 * are omitted, because parsers and file APIs quote the user's text in them.
 */
export function describeError(error: unknown, causeDepth = 0): string {
  if (!isError(error)) return `Thrown value of type ${typeof error}`;

  const code = getErrorCode(error);
  const heading = code === undefined ? error.name : `${error.name} [${code}]`;
  const lines = [heading, ...describeIssues(error), ...getStackFrames(error)];
  if (error.cause !== undefined && causeDepth < MAX_CAUSE_DEPTH) {
    lines.push(`Caused by ${describeError(error.cause, causeDepth + 1)}`);
  }
  return lines.join('\n');
}
