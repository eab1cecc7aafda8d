export interface ErrorDescription {
  errorName: string;
  errorCode?: string;
  stackFrames: string[];
}

/** Describes `error` for the log without its message, in which a library may quote its input. */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) {
    return { errorName: typeof error, stackFrames: [] };
  }
  const messageLineCount = error.message.split('\n').length;
  return {
    errorName: error.name,
    errorCode: 'code' in error ? String(error.code) : undefined,
    stackFrames: (error.stack ?? '')
      .split('\n')
      .slice(messageLineCount)
      .map(line => line.trim()),
  };
}
