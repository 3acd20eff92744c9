import type { Scene } from './scene';

export const SHARING_SCENES: Scene[] = [];
