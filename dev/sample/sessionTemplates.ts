import type { SessionFields } from '@/lib/sessions/session';

export interface SessionTemplate extends Pick<
  SessionFields,
  'plot' | 'weedType' | 'method' | 'notes'
> {
  durationMinutes: number;
  /** Selects a before and after pair in photos/. */
  imageName?: 'lettuce' | 'cabbage' | 'chard';
}

export const SESSION_TEMPLATES: [SessionTemplate, ...SessionTemplate[]] = [
  {
    plot: 'Herb border',
    weedType: 'Chickweed',
    method: 'manual_pulling',
    durationMinutes: 25,
    notes: '',
  },
  {
    plot: 'Bed 3',
    weedType: 'Bindweed',
    method: 'hoeing',
    durationMinutes: 85,
    notes: 'Roots run in under the fence. Left the hoed tops to dry in the sun.',
    imageName: 'lettuce',
  },
  {
    plot: 'Brassica bed',
    weedType: 'Dandelion',
    method: 'manual_pulling',
    durationMinutes: 45,
    notes: 'Soft ground after the rain, so the taproots came out whole.',
    imageName: 'cabbage',
  },
  {
    plot: 'Orchard path',
    weedType: 'Nettle',
    method: 'mowing',
    durationMinutes: 30,
    notes: 'Kept a patch by the hedge for the butterflies.',
  },
  {
    plot: 'Bed 1',
    weedType: 'Couch grass',
    method: 'manual_pulling',
    durationMinutes: 70,
    notes: 'Forked between the chard rows, then mulched with straw.',
    imageName: 'chard',
  },
  { plot: 'Bed 3', weedType: 'Groundsel', method: 'hoeing', durationMinutes: 20, notes: '' },
  {
    plot: 'Fruit cage',
    weedType: 'Bramble',
    method: 'manual_pulling',
    durationMinutes: 55,
    notes: 'Bring the thick gloves. Nettles are coming through by the door too.',
  },
  { plot: 'Brassica bed', weedType: 'Buttercup', method: 'hoeing', durationMinutes: 40, notes: '' },
  {
    plot: 'Gravel drive',
    weedType: 'Mare’s tail',
    method: 'herbicide',
    durationMinutes: 35,
    notes: 'Bruised the stems first. Spot treatment only, no wind.',
  },
  { plot: 'Bed 1', weedType: 'Bindweed', method: 'manual_pulling', durationMinutes: 50, notes: '' },
  {
    plot: 'Orchard path',
    weedType: 'Dock',
    method: 'mowing',
    durationMinutes: 35,
    notes: 'Cut before it set seed.',
  },
  {
    plot: 'Patio',
    weedType: 'Moss',
    method: 'other',
    durationMinutes: 60,
    notes: 'Wire brush and boiling water along the joints.',
  },
];
