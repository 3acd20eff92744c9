import type { Scene } from './scene';

export const IMPORT_SCENES: Scene[] = [];
