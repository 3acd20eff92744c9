let openSheetCount = 0;

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  openSheetCount += 1;
  return () => {
    openSheetCount -= 1;
  };
}

/** Sheets are not routes, so the navigation state does not show them. */
export function hasOpenSheet(): boolean {
  return openSheetCount > 0;
}
