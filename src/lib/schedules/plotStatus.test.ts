import { buildPlotEntry } from '@test/buildPlotEntry';
import { getPlotStatus } from './plotStatus';

describe('getPlotStatus for a plot last weeded 10 days ago', () => {
  it.each([
    [{ intervalDays: 7 }, 'overdue', '3 days overdue'],
    [{ intervalDays: 9 }, 'overdue', '1 day overdue'],
    [{ intervalDays: 10 }, 'dueToday', 'Due today'],
    [{ intervalDays: 11 }, 'dueLater', 'Due tomorrow'],
    [{ intervalDays: 23 }, 'dueLater', 'Due in 13 days'],
    [{ intervalDays: null }, 'unscheduled', '10 days ago'],
    [{ isArchived: true }, 'archived', 'Archived'],
  ])('maps %j to %s', (changes, kind, text) => {
    expect(getPlotStatus(buildPlotEntry(changes))).toEqual({ kind, text });
  });

  it.each([
    ['Paused', '2027-06-23'],
    ['Due in 3 days', '2027-06-22'],
    ['Due today', '2027-06-19'],
    ['1 day overdue', '2027-06-18'],
  ])('returns %j for a weekly schedule paused until %s', (expectedText, pausedUntil) => {
    expect(getPlotStatus(buildPlotEntry({ intervalDays: 7 }, pausedUntil)).text).toBe(expectedText);
  });
});
