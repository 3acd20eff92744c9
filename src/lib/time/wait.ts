/** Even a durationMs of 0 ends the current task, which lets pending state render. */
export function waitForTimeout(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}
