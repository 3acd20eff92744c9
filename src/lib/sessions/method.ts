export const WEEDING_METHODS = [
  'manual_pulling',
  'hoeing',
  'mowing',
  'herbicide',
  'other',
] as const;

export type WeedingMethod = (typeof WEEDING_METHODS)[number];

export const DEFAULT_METHOD: WeedingMethod = 'manual_pulling';

export const METHOD_LABELS: Record<WeedingMethod, string> = {
  manual_pulling: 'Manual pulling',
  hoeing: 'Hoeing',
  mowing: 'Mowing',
  herbicide: 'Herbicide',
  other: 'Other',
};
