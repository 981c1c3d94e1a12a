/** Writes the cause of a failure that the app has shown or recovered from to the device log. */
export function logHandledError(error: unknown): void {
  console.warn(error);
}
