const FORMAT = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});

/** Formats an ISO time in the browser's language and time zone. */
export default function formatDateTime(isoTime) {
  return FORMAT.format(new Date(isoTime));
}
