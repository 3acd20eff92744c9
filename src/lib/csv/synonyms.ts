import type { WeedingMethod } from '../sessions/method';

function splitList(list: string): string[] {
  return list.split(/,\s*/);
}

export const DURATION_UNIT_SYNONYMS = {
  hours: splitList('hours, hour, hrs, hr, h'),
  minutes: splitList('minutes, minute, mins, min, m'),
  seconds: splitList('seconds, second, secs, sec, s'),
};

export type DurationUnit = keyof typeof DURATION_UNIT_SYNONYMS;

const DURATION_NAMES = splitList('duration, time spent, time taken, time worked, elapsed time');

function listDurationHeadings(unitWords: readonly string[], otherHeadings: string): string[] {
  const qualifiedHeadings = [...DURATION_NAMES, 'time'].flatMap((name) =>
    unitWords.flatMap((word) => [`${name} ${word}`, `${name} in ${word}`]),
  );
  return [...qualifiedHeadings, ...splitList(otherHeadings)];
}

/** The duration headings that name their unit. */
export const DURATION_HEADINGS: Record<DurationUnit, string[]> = {
  hours: listDurationHeadings(
    DURATION_UNIT_SYNONYMS.hours,
    'hours, hrs, hours spent, hours worked',
  ),
  minutes: listDurationHeadings(
    [...DURATION_UNIT_SYNONYMS.minutes, 'mm:ss', 'm:ss', 'min:sec'],
    'minutes, mins, min, minutes spent, minutes worked',
  ),
  seconds: listDurationHeadings(DURATION_UNIT_SYNONYMS.seconds, 'seconds'),
};

/** An earlier field has the first choice of a column, and prefers its earlier synonyms. */
export const HEADING_SYNONYMS = {
  id: ['id'],
  plot: splitList(`plot, plot name, plots, bed, bed name, beds, garden bed, site, site name, field,
    field name, location, location name, area, area name, zone, block, paddock, place, where,
    garden, project`),
  weedType: splitList(`weed type, weed types, weed, weeds, weed name, weed species, species,
    species name, target species, target weed, common name, scientific name, target, plant`),
  date: splitList(`start, start date, date, date time, date and time, work date, date worked,
    date weeded, treatment date, application date, visit date, started, start at, started at,
    start time, begin, from, when, day, timestamp, time`),
  startTime: splitList(`start time, time started, time in, start, started, start at, started at,
    begin, from, time`),
  endTime: splitList(`end time, finish time, stop time, time finished, time ended, time out, end,
    ended, end at, ended at, finish, finished, stop, to, until`),
  endDate: splitList('end date, finish date, stop date, date finished, end, finish, stop'),
  duration: [...Object.values(DURATION_HEADINGS).flat(), ...DURATION_NAMES, 'how long'],
  extraMinutes: DURATION_HEADINGS.minutes,
  method: splitList(`method, weeding method, control method, treatment method, removal method,
    technique, treatment, treatment type, how`),
  peopleCount: splitList(`people, people count, number of people, no of people, persons, crew size,
    team size, volunteers, number of volunteers, no of volunteers, workers, crew`),
  herbicideProduct: splitList('herbicide product, product, product name, herbicide, chemical'),
  herbicideRate: splitList('herbicide rate, application rate, rate, dose, dilution'),
  treatedArea: splitList(`treated area, area treated, area sprayed, acres treated, area m2, area m²,
    area sq m, area sq ft, area ha, area acres`),
  notes: splitList('notes, note, comments, comment, remarks, remark, description, details'),
  isUntimed: ['untimed'],
};

export const METHOD_SYNONYMS: Record<WeedingMethod, string[]> = {
  manual_pulling: splitList(`manual pulling, manual, manually, manual pull, manual removal,
    manual weeding, hand, by hand, hand pull, hand pulled, hand pulling, hand weed, hand weeded,
    hand weeding, hand removal, pull, pulled, pulling, pulled by hand`),
  hoeing: splitList('hoeing, hoe, hoed, hand hoe, dutch hoe, stirrup hoe, wheel hoe'),
  mowing: splitList(`mowing, mow, mown, mowed, mower, strim, strimmed, strimmer, strimming,
    brush cut, brush cutter, brush cutting, scythe, scythed`),
  herbicide: splitList(`herbicide, herbicides, herbicide spray, herbicide application, chemical,
    weedkiller, spray, sprayed, sprayer, spraying, backpack spray, backpack sprayer, knapsack spray,
    knapsack sprayer, spot spray, spot sprayed, spot spraying, foliar spray, boom spray`),
  other: ['other'],
};

/** What statistics programs and people write in a cell that has no value. */
export const EMPTY_VALUE_SYNONYMS = splitList('na, n/a, #n/a, n.a., nan, null, -, –, —');

export const TRUE_SYNONYMS = splitList('true, yes, y, 1, x');
