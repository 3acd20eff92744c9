import { formatCount } from '../count';
import { formatDaysAgo, type LastWeededEntry } from './lastWeeded';
import { isArchivedPlot, isDueNext, type PlotEntry } from './plotEntries';

export interface PlotStatus {
  kind: 'overdue' | 'dueToday' | 'dueLater' | 'paused' | 'unscheduled' | 'archived';
  text: string;
}

export function getDueStatus(daysUntilDue: number): PlotStatus {
  if (daysUntilDue < 0) {
    return { kind: 'overdue', text: `${formatCount(-daysUntilDue, 'day')} overdue` };
  }
  if (daysUntilDue === 0) return { kind: 'dueToday', text: 'Due today' };
  if (daysUntilDue === 1) return { kind: 'dueLater', text: 'Due tomorrow' };
  return { kind: 'dueLater', text: `Due in ${formatCount(daysUntilDue, 'day')}` };
}

export function getLastWeededStatus({ dayCount }: LastWeededEntry): PlotStatus {
  return { kind: 'unscheduled', text: formatDaysAgo(dayCount) };
}

export function getPlotStatus(entry: PlotEntry): PlotStatus {
  if (isArchivedPlot(entry)) return { kind: 'archived', text: 'Archived' };
  if (entry.daysUntilDue === null) return getLastWeededStatus(entry);
  // In the last days of a pause the plot is listed under Due next, with its due date.
  if (entry.isPaused && !isDueNext(entry)) return { kind: 'paused', text: 'Paused' };
  return getDueStatus(entry.daysUntilDue);
}
