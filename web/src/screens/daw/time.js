const SAMPLES_PER_BLOCK = 16;
const TIME_PATTERN = /^(?:(?:(\d{1,3}):)?(\d{1,4}):)?(\d{1,6}(?:[.,]\d*)?)$/;

/** The last second that the console's timeline holds. */
export const MAX_SECONDS = 24 * 60 * 60 - 0.01;

/** Converts the console's 16-sample blocks to seconds; undefined while either argument is unknown. */
export function convertToSeconds(blockCount, sampleRate) {
  return sampleRate && blockCount !== undefined
    ? (blockCount * SAMPLES_PER_BLOCK) / sampleRate
    : undefined;
}

/** Formats seconds as `m:ss` or `h:mm:ss`, with `decimalCount` decimals. */
export function formatTime(seconds, decimalCount = 2) {
  const [wholeText, fraction] = seconds.toFixed(decimalCount).split('.');
  const whole = Number(wholeText);
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  const pad = number => String(number).padStart(2, '0');
  const clock = hours ? `${hours}:${pad(minutes)}` : minutes;
  return `${clock}:${pad(whole % 60)}${fraction ? `.${fraction}` : ''}`;
}

/** Reads `h:mm:ss.d`, `m:ss.d` or `s.d` as seconds. Returns undefined for any other text. */
export function parseTime(text) {
  const match = TIME_PATTERN.exec(text.trim());
  if (!match) {
    return undefined;
  }
  const [hours, minutes, seconds] = match
    .slice(1)
    .map(field => Number(field?.replace(',', '.') ?? 0));
  const hasOverflow =
    (match[2] && seconds >= 60) || (match[1] && minutes >= 60);
  return hasOverflow ? undefined : hours * 3600 + minutes * 60 + seconds;
}
