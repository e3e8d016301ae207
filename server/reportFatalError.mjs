/** Prints the cause of `error` without a stack trace and sets the exit code to 1. */
export function reportFatalError(error) {
  const cause = error.cause ?? error;
  // A failed connection to a host with several addresses has one error for each and no message.
  console.error(cause.errors?.join('\n') ?? cause.message);
  process.exitCode = 1;
}
