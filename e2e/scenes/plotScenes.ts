import type { Scene } from './scene';

export const PLOT_SCENES: Scene[] = [
  {
    name: 'last-weeded',
    query: 'data=large',
    runSteps: async (app) => {
      await app.openTab('Stats');
      await app.pressButton('See all 200');
    },
    expectedText: 'Search by name',
  },
];
