export const DAMAGED_ARCHIVE_MESSAGE =
  'This file is incomplete or damaged. Copy or download it again, or choose another backup.';

export const FOREIGN_ARCHIVE_MESSAGE =
  "This ZIP file isn't a Tilth backup. Look for a file whose name starts with “tilth-backup”.";

export const NEWER_FORMAT_MESSAGE =
  'This backup was made by a newer version of Tilth. Update the app, then try again.';

export const SPREADSHEET_MESSAGE =
  'This is a spreadsheet, not a CSV file. Open it in your spreadsheet app, save it as “CSV UTF-8” and choose that file.';
