import dayjs from 'dayjs';

/** Formats epoch milliseconds as ISO 8601 with the phone's UTC offset. */
export const formatInstant = milliseconds =>
  dayjs(milliseconds).format('YYYY-MM-DDTHH:mm:ss.SSSZ');
