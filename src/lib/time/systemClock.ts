const DATE_WITHOUT_CLOCK_CHANGE = '2025-01-15';

interface LocalTime {
  /** YYYY-MM-DD */
  localDate: string;
  /** HH:mm */
  timeOfDay: string;
}

/** Converts between instants and the dates and times that the phone's clock shows. */
interface SystemClock {
  getLocalTime: (instant: Date) => LocalTime;
  getInstant: (localTime: LocalTime) => Date;
}

/**
 * Uses the time zone that the phone has at this call. On Hermes, Date keeps the time zone of the
 * launch, and only a new Intl.DateTimeFormat has the current one.
 */
export function createSystemClock(): SystemClock {
  const dateTimeFormat = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hourCycle: 'h23',
  });

  /** Returns instantMs plus its UTC offset, floored to the minute. */
  function getLocalMs(instantMs: number): number {
    const fields = dateTimeFormat.format(instantMs).split(/\D+/).map(Number);
    const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields;
    return Date.UTC(year, month - 1, day, hour, minute);
  }

  function getOffsetMs(instantMs: number): number {
    return getLocalMs(instantMs) - instantMs;
  }

  return {
    getLocalTime: (instant) => {
      const isoText = new Date(getLocalMs(instant.getTime())).toISOString();
      const [localDate = '', time = ''] = isoText.split('T');
      return { localDate, timeOfDay: time.slice(0, 'HH:mm'.length) };
    },
    getInstant: ({ localDate, timeOfDay }) => {
      const localMs = Date.parse(`${localDate}T${timeOfDay}:00Z`);
      // Near a daylight-saving change, the first offset can be that of the other side.
      const estimateMs = localMs - getOffsetMs(localMs);
      return new Date(localMs - getOffsetMs(estimateMs));
    },
  };
}

/** Returns an instant at which the phone's clock shows timeOfDay, for a formatter or a picker. */
export function parseTimeOfDay(timeOfDay: string): Date {
  return createSystemClock().getInstant({ localDate: DATE_WITHOUT_CLOCK_CHANGE, timeOfDay });
}
