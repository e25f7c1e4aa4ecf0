/** Logs the kind of error and where it arose, never its message: that may quote a learner's words or address. */
export function logFailure(during: string, error: unknown): void {
  if (!(error instanceof Error)) {
    console.error(`${during} failed.`);
    return;
  }
  const source = error.cause instanceof Error ? error.cause : error;
  const code = 'code' in source ? ` (${String(source.code)})` : '';
  const frames = (error.stack ?? '').replace(error.message, '').split('\n').slice(1);
  console.error([`${during} failed: ${error.name}${code}`, ...frames].join('\n'));
}
