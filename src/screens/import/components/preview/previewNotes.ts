import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Moon from 'lucide-react-native/icons/moon';
import Repeat from 'lucide-react-native/icons/repeat';
import Sprout from 'lucide-react-native/icons/sprout';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps } from 'react';
import { METHOD_STYLES } from '@/components/method/methodStyles';
import type { Row } from '@/components/Row';
import { formatCount, formatNumber } from '@/lib/count';
import { ASSUMPTIONS, LONG_DURATION_HOURS, type Assumption } from '@/lib/csv/assumptions';
import { listUnmappedColumns, type ColumnMapping } from '@/lib/csv/columnMapping';
import { getColumnName } from '@/lib/csv/table';
import { METHOD_LABELS } from '@/lib/sessions/method';
import type { ImportPreview } from '../../importStep';

const MAX_LISTED_ITEM_COUNT = 5;

type PreviewNote = ComponentProps<typeof Row>;

/** Returns "a, b and c", or "a, b, c, d, e and 3 more". Hermes has no Intl.ListFormat. */
function formatShortList(items: readonly (string | number)[]): string {
  const texts = items.slice(0, MAX_LISTED_ITEM_COUNT);
  if (items.length > texts.length) texts.push(`${formatNumber(items.length - texts.length)} more`);
  return [...texts.slice(0, -2), texts.slice(-2).join(' and ')].join(', ');
}

export function formatRowNumbers(rowNumbers: readonly number[]): string {
  return `${rowNumbers.length === 1 ? 'Row' : 'Rows'} ${formatShortList(rowNumbers)}`;
}

function describeAssumption(
  assumption: Assumption,
  rowNumbers: readonly number[],
  { defaultNames, defaultMethod }: ColumnMapping,
): PreviewNote {
  const subject = `${formatCount(rowNumbers.length, 'row')} ${rowNumbers.length === 1 ? 'has' : 'have'}`;
  const rowsText = formatRowNumbers(rowNumbers);
  const notes: Record<Assumption, PreviewNote> = {
    long_duration: {
      glyph: TriangleAlert,
      tone: 'warning',
      title: `${subject} ${LONG_DURATION_HOURS} hours or more`,
      description: `${rowsText}. Check the times or the duration.`,
    },
    duration_mismatch: {
      glyph: TriangleAlert,
      tone: 'warning',
      title: `${subject} two durations`,
      description: `${rowsText}. The time from start to end is used.`,
    },
    untimed: {
      glyph: TimerOff,
      tone: 'warning',
      title: `${subject} no duration`,
      description: 'Will show as Not timed',
    },
    in_progress: {
      glyph: Timer,
      tone: 'warning',
      title: `${subject} no end`,
      description: 'Will show as In progress',
    },
    summed_duration: {
      glyph: Timer,
      title: `${subject} hours and minutes`,
      description: 'Will be added together',
    },
    overnight: {
      glyph: Moon,
      title: `${subject} an end after midnight`,
      description: `${rowsText} will end on the next day`,
    },
    noon_start: {
      glyph: Clock,
      title: `${subject} no start time`,
      description: 'Will start at noon',
    },
    ditto_mark: {
      glyph: Repeat,
      title: `${subject} a ditto mark`,
      description: `${rowsText} will repeat the cell above`,
    },
    default_plot: {
      glyph: MapPin,
      title: `${subject} no plot`,
      description: `Will use ${defaultNames.plot.trim()}`,
    },
    default_weed_type: {
      glyph: Sprout,
      title: `${subject} no weed type`,
      description: `Will use ${defaultNames.weedType.trim()}`,
    },
    default_method: {
      glyph: METHOD_STYLES[defaultMethod].glyph,
      title: `${subject} no method`,
      description: `Will use ${METHOD_LABELS[defaultMethod]}`,
    },
    herbicide_in_notes: {
      glyph: METHOD_STYLES.herbicide.glyph,
      title: `${subject} a product, rate or area`,
      description: "Will go in the notes, as the method isn't Herbicide",
    },
  };
  return notes[assumption];
}

/** Returns every assumption, then everything that is left out other than the rejected rows. */
export function listPreviewNotes({ source, conversion, plan }: ImportPreview): PreviewNote[] {
  const { table, mapping } = source;
  const notes = ASSUMPTIONS.flatMap((assumption) => {
    const rowNumbers = conversion.rowNumbersByAssumption[assumption];
    return rowNumbers ? describeAssumption(assumption, rowNumbers, mapping) : [];
  });

  if (plan.duplicateCount > 0) {
    const title = `${formatCount(plan.duplicateCount, 'session')} already in Tilth`;
    notes.push({ glyph: CircleCheck, title, description: 'Will not be added or changed' });
  }
  const omittedNames = listUnmappedColumns(table, mapping.columnIndexes)
    .filter((index) => !mapping.noteColumnIndexes.includes(index))
    .map((index) => getColumnName(table, index));
  if (omittedNames.length > 0 && !table.isExport) {
    const title = `${formatCount(omittedNames.length, 'column')} left out`;
    notes.push({
      glyph: EyeOff,
      tone: 'neutral',
      title,
      description: formatShortList(omittedNames),
    });
  }
  if (table.titleCount > 0) {
    const title = `${formatCount(table.titleCount, 'title row')} left out`;
    notes.push({ glyph: EyeOff, tone: 'neutral', title, description: 'Above the headings' });
  }
  return notes;
}
