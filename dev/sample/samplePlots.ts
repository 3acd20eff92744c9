import type { ScheduleChanges } from '@/lib/schedules/plotSchedule';
import type { SessionFields } from '@/lib/sessions/session';

type PlotFields = Pick<SessionFields, 'plot' | 'weedType' | 'method'>;

interface SampleSession extends Partial<Omit<SessionFields, 'startAt' | 'endAt'>> {
  daysAgo: number;
  /** Absent for a session that is in progress or untimed. */
  durationMinutes?: number;
  /** Selects a before and after pair in photos/. */
  imageName?: 'lettuce' | 'cabbage' | 'chard' | 'portrait';
}

interface SamplePlot {
  /** The default fields of the plot's sessions. */
  fields: PlotFields & Partial<SampleSession>;
  schedule?: ScheduleChanges;
  sessions: SampleSession[];
}

export type SessionTemplate = PlotFields & SampleSession;

export const SAMPLE_PLOTS: SamplePlot[] = [
  {
    // In progress, and unscheduled.
    fields: { plot: 'Herb border', weedType: 'Chickweed', method: 'manual_pulling' },
    sessions: [
      { daysAgo: 0 },
      { daysAgo: 17, durationMinutes: 30 },
      { daysAgo: 38, isUntimed: true, notes: 'A few handfuls while picking mint.' },
      { daysAgo: 55, durationMinutes: 35 },
    ],
  },
  {
    // Due in 9 days. Its durations decrease over the season.
    fields: { plot: 'Bed 3', weedType: 'Bindweed', method: 'hoeing' },
    schedule: { intervalDays: 10 },
    sessions: [
      {
        daysAgo: 1,
        durationMinutes: 25,
        imageName: 'lettuce',
        notes: 'Roots run in under the fence. Left the hoed tops to dry in the sun.',
      },
      { daysAgo: 11, durationMinutes: 30, weedType: 'Bindweed, Couch grass', imageName: 'lettuce' },
      { daysAgo: 20, durationMinutes: 35 },
      { daysAgo: 31, durationMinutes: 50, imageName: 'lettuce' },
      { daysAgo: 41, durationMinutes: 45, weedType: 'Groundsel' },
      { daysAgo: 52, durationMinutes: 60, imageName: 'chard' },
      { daysAgo: 64, durationMinutes: 70 },
      {
        daysAgo: 78,
        durationMinutes: 85,
        method: 'manual_pulling',
        imageName: 'chard',
        notes: 'Traced every white root back between the overwintered chard.',
      },
      { daysAgo: 368, durationMinutes: 95 },
      { daysAgo: 392, durationMinutes: 110, method: 'manual_pulling' },
    ],
  },
  {
    // 3 days overdue.
    fields: { plot: 'Brassica bed', weedType: 'Dandelion', method: 'manual_pulling' },
    schedule: { intervalDays: 7 },
    sessions: [
      {
        daysAgo: 10,
        durationMinutes: 45,
        imageName: 'cabbage',
        notes: 'Soft ground after the rain, so the taproots came out whole.',
      },
      { daysAgo: 17, durationMinutes: 30, weedType: 'Buttercup', method: 'hoeing' },
      { daysAgo: 24, durationMinutes: 40 },
      { daysAgo: 32, durationMinutes: 35, weedType: 'Buttercup', method: 'hoeing' },
      { daysAgo: 39, durationMinutes: 50, imageName: 'cabbage' },
      { daysAgo: 372, durationMinutes: 65 },
    ],
  },
  {
    // Due today.
    fields: { plot: 'Bed 1', weedType: 'Couch grass', method: 'manual_pulling' },
    schedule: { intervalDays: 14 },
    sessions: [
      {
        daysAgo: 14,
        durationMinutes: 70,
        imageName: 'chard',
        notes: 'Forked between the chard rows, then mulched with straw.',
      },
      { daysAgo: 28, durationMinutes: 50, weedType: 'Bindweed' },
      { daysAgo: 43, durationMinutes: 65 },
      { daysAgo: 57, durationMinutes: 55, method: 'hoeing' },
      { daysAgo: 96, durationMinutes: 80 },
      { daysAgo: 377, durationMinutes: 90 },
    ],
  },
  {
    // Due tomorrow.
    fields: {
      plot: 'Gravel drive',
      weedType: 'Mare’s tail',
      method: 'herbicide',
      herbicideProduct: 'Pelargonic acid concentrate',
      herbicideRate: '225 ml per litre',
      treatedArea: '12 m²',
    },
    schedule: { intervalDays: 28 },
    sessions: [
      {
        daysAgo: 27,
        durationMinutes: 35,
        notes: 'Bruised the stems first. Spot treatment only, no wind.',
      },
      { daysAgo: 56, durationMinutes: 40 },
      { daysAgo: 84, durationMinutes: 45, treatedArea: '20 m²' },
    ],
  },
  {
    // Unscheduled, with a suggested interval of 21 days.
    fields: { plot: 'Orchard path', weedType: 'Nettle', method: 'mowing' },
    sessions: [
      { daysAgo: 2, durationMinutes: 30, notes: 'Kept a patch by the hedge for the butterflies.' },
      { daysAgo: 23, durationMinutes: 35, weedType: 'Dock', notes: 'Cut before it set seed.' },
      { daysAgo: 44, durationMinutes: 30 },
      { daysAgo: 66, durationMinutes: 40, weedType: 'Dock' },
    ],
  },
  {
    // Due in 17 days.
    fields: { plot: 'Fruit cage', weedType: 'Bramble', method: 'manual_pulling' },
    schedule: { intervalDays: 21 },
    sessions: [
      {
        daysAgo: 4,
        durationMinutes: 55,
        imageName: 'portrait',
        notes: 'Bring the thick gloves. Nettles are coming through by the door too.',
      },
      { daysAgo: 25, durationMinutes: 45, weedType: 'Bramble, Nettle' },
      { daysAgo: 47, durationMinutes: 60 },
      { daysAgo: 118, durationMinutes: 90 },
    ],
  },
  {
    // Sessions with several people.
    fields: { plot: 'Stream bank', weedType: 'Himalayan balsam', method: 'manual_pulling' },
    sessions: [
      {
        daysAgo: 7,
        durationMinutes: 120,
        peopleCount: 6,
        notes: 'Work party with the neighbours. Cleared as far as the footbridge.',
      },
      { daysAgo: 105, durationMinutes: 90, peopleCount: 4, weedType: 'Bramble' },
      { daysAgo: 371, durationMinutes: 150, peopleCount: 5 },
    ],
  },
  {
    fields: { plot: 'Patio', weedType: 'Moss', method: 'other' },
    sessions: [
      { daysAgo: 21, durationMinutes: 60, notes: 'Wire brush and boiling water along the joints.' },
      { daysAgo: 89, durationMinutes: 45 },
    ],
  },
  {
    fields: { plot: 'Greenhouse', weedType: 'Oxalis', method: 'manual_pulling' },
    sessions: [{ daysAgo: 5, isUntimed: true, notes: 'Pulled while watering the tomatoes.' }],
  },
  {
    fields: { plot: 'Old strawberry bed', weedType: 'Buttercup', method: 'hoeing' },
    schedule: { intervalDays: 14, isArchived: true },
    sessions: [
      { daysAgo: 126, durationMinutes: 75, notes: 'Lifted the last plants and sowed grass.' },
      { daysAgo: 149, durationMinutes: 40 },
      { daysAgo: 385, durationMinutes: 55 },
    ],
  },
  {
    fields: { plot: 'Cold frame', weedType: 'Chickweed', method: 'manual_pulling' },
    schedule: { isArchived: true },
    sessions: [
      { daysAgo: 135, durationMinutes: 15 },
      { daysAgo: 160, durationMinutes: 20 },
    ],
  },
];
