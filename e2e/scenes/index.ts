import { FORM_SCENES } from './formScenes';
import { HISTORY_SCENES } from './historyScenes';
import { IMPORT_SCENES } from './importScenes';
import { PHOTO_SCENES } from './photoScenes';
import { PLOT_SCENES } from './plotScenes';
import type { Scene } from './scene';
import { SESSION_SCENES } from './sessionScenes';
import { SETTINGS_SCENES } from './settingsScenes';
import { SHARING_SCENES } from './sharingScenes';
import { STATS_SCENES } from './statsScenes';
import { TRANSFER_SCENES } from './transferScenes';
import { UNREADABLE_DATA_SCENES } from './unreadableDataScenes';

const LAUNCH_SCENES: Scene[] = [
  { name: 'launch', query: 'ads=slow', expectedText: 'Tilth' },
  { name: 'launch-consent', query: 'tracking=unknown', expectedText: 'Allow ad tracking?' },
  { name: 'launch-splash-ad', query: 'ads=loaded', expectedText: 'Skip ad' },
  { name: 'load-error', query: 'storage=newer', expectedText: 'Export raw data' },
  { name: 'crash', query: 'photos=crash', expectedText: 'Something went wrong' },
];

export const SCENES = [
  ...LAUNCH_SCENES,
  ...SESSION_SCENES,
  ...PHOTO_SCENES,
  ...STATS_SCENES,
  ...SETTINGS_SCENES,
  ...FORM_SCENES,
  ...HISTORY_SCENES,
  ...PLOT_SCENES,
  ...SHARING_SCENES,
  ...IMPORT_SCENES,
  ...UNREADABLE_DATA_SCENES,
  ...TRANSFER_SCENES,
];
