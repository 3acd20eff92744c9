/** A delayMs of 0 starts no timer, so that tests with fake timers need not advance them. */
export async function waitForDelay(delayMs: number): Promise<void> {
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
}
