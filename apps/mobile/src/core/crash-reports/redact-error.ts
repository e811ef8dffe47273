const ERROR_NAME_PATTERN = /^[A-Za-z]*(Error|Exception)$/;
const ERROR_CODE_PATTERN = /^E(RR)?_[A-Z_]+$/;
const STACK_FRAME_PATTERN = /^\s+at .+:\d+:\d+\)?$/;

/**
 * Returns an error with only the type, code and stack frames of `cause`. A
 * message can quote a coordinate or a name in any form, so none of it is kept.
 */
export function redactError(cause: unknown, source: string): Error {
  const identifiers =
    cause instanceof Error ? listIdentifiers(cause) : [typeof cause];
  const frames = cause instanceof Error ? listStackFrames(cause) : [];

  const error = new Error([`${source}:`, ...identifiers].join(' '));
  error.stack = [`Error: ${error.message}`, ...frames].join('\n');
  return error;
}

function listIdentifiers(error: Error): string[] {
  const code = 'code' in error ? String(error.code) : '';
  return [
    ERROR_NAME_PATTERN.test(error.name) ? error.name : 'Error',
    ...(ERROR_CODE_PATTERN.test(code) ? [code] : []),
  ];
}

function listStackFrames({ message, stack = '' }: Error): string[] {
  // The stack starts with the message, whose lines can look like frames.
  const messageLineCount = message.split('\n').length;
  return stack
    .split('\n')
    .slice(messageLineCount)
    .filter((line) => STACK_FRAME_PATTERN.test(line));
}
