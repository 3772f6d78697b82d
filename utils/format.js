import i18n from './i18n';

const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;
const BYTES_PER_KILOBYTE = 1024;
/** An event at most this old reads as "now". */
const RECENT_SECONDS = 3;

function getElapsedSeconds(isoTime) {
  return Math.max(0, Math.floor((Date.now() - Date.parse(isoTime)) / 1000));
}

/** The time since `isoTime`: "12 s", "42 min", "2 h 5 min". */
export function formatDurationSince(isoTime) {
  const seconds = getElapsedSeconds(isoTime);
  const minutes = Math.floor(seconds / SECONDS_PER_MINUTE);
  if (minutes === 0) {
    return i18n.t('time.seconds', {seconds});
  }
  if (minutes < MINUTES_PER_HOUR) {
    return i18n.t('time.minutes', {minutes});
  }
  return i18n.t('time.hours', {
    hours: Math.floor(minutes / MINUTES_PER_HOUR),
    minutes: minutes % MINUTES_PER_HOUR,
  });
}

/** How long ago `isoTime` was: "now", "42 min ago", or "never" for null. */
export function formatTimeAgo(isoTime) {
  if (!isoTime) {
    return i18n.t('time.never');
  }
  return getElapsedSeconds(isoTime) <= RECENT_SECONDS
    ? i18n.t('time.now')
    : i18n.t('time.ago', {duration: formatDurationSince(isoTime)});
}

/** A date and a time in the phone's locale and time zone. */
export function formatDateTime(time) {
  return new Date(time).toLocaleString(undefined, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
}

/** A file size: "48 kB", "2.4 MB". */
export function formatFileSize(byteCount) {
  const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  return kilobytes < BYTES_PER_KILOBYTE
    ? i18n.t('size.kilobytes', {value: kilobytes})
    : i18n.t('size.megabytes', {
        value: (kilobytes / BYTES_PER_KILOBYTE).toFixed(1),
      });
}
