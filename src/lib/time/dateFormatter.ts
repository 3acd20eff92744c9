import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { setDate } from 'date-fns/setDate';

type FormatDate = (date: Date | string) => string;

/** The examples are for en-GB. Dates include the year when it is not the current one. */
export interface DateFormatter {
  /** "09:00" */
  formatTime: FormatDate;
  /** "18 Jun" */
  formatDate: FormatDate;
  /** "18 June 2027", with the year in any case */
  formatFullDate: FormatDate;
  /** "Today" or "Fri 18 Jun" */
  formatDay: FormatDate;
  /** "Today, 09:00" or "18 Jun, 09:00" */
  formatDateTime: FormatDate;
  /** "June 2027" */
  formatMonth: FormatDate;
  /** "Jun" */
  formatShortMonth: FormatDate;
}

interface DateFormatterOptions {
  locale: string;
  /** null selects the locale's default clock. */
  uses24HourClock: boolean | null;
  today: Date;
}

const MID_MONTH_DAY = 15;

const RELATIVE_DAY_LABELS: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

function getTimeOptions(uses24HourClock: boolean | null): Intl.DateTimeFormatOptions {
  if (uses24HourClock === null) return { timeStyle: 'short' };
  if (uses24HourClock) return { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };
  return { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
}

export function createDateFormatter({
  locale,
  uses24HourClock,
  today,
}: DateFormatterOptions): DateFormatter {
  // Constructing an Intl.DateTimeFormat is slow on Hermes, so each is created once, on first use.
  function createFormat(options: Intl.DateTimeFormatOptions): FormatDate {
    let intlFormat: Intl.DateTimeFormat | undefined;
    return (date) => {
      intlFormat ??= new Intl.DateTimeFormat(locale, {
        ...options,
        // Sessions are grouped by Gregorian month, whatever the locale's default calendar.
        calendar: 'gregory',
      });
      return intlFormat.format(new Date(date));
    };
  }

  function createYearAwareFormat(options: Intl.DateTimeFormatOptions): FormatDate {
    const formatWithoutYear = createFormat(options);
    const formatWithYear = createFormat({ ...options, year: 'numeric' });
    return (date) => (isSameYear(date, today) ? formatWithoutYear(date) : formatWithYear(date));
  }

  // Date keeps the launch time zone on Hermes, so its month start can precede Intl's.
  function createMonthFormat(options: Intl.DateTimeFormatOptions): FormatDate {
    const formatMonth = createFormat(options);
    return (date) => formatMonth(setDate(date, MID_MONTH_DAY));
  }

  function getRelativeDayLabel(date: Date | string): string | undefined {
    return RELATIVE_DAY_LABELS[differenceInCalendarDays(date, today)];
  }

  const formatTime = createFormat(getTimeOptions(uses24HourClock));
  const formatDate = createYearAwareFormat({ day: 'numeric', month: 'short' });
  const formatWeekdayDate = createYearAwareFormat({
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  });

  return {
    formatTime,
    formatDate,
    formatFullDate: createFormat({ day: 'numeric', month: 'long', year: 'numeric' }),
    formatDay: (date) => getRelativeDayLabel(date) ?? formatWeekdayDate(date),
    formatDateTime: (date) =>
      `${getRelativeDayLabel(date) ?? formatDate(date)}, ${formatTime(date)}`,
    formatMonth: createMonthFormat({ month: 'long', year: 'numeric' }),
    formatShortMonth: createMonthFormat({ month: 'short' }),
  };
}
