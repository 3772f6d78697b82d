const NTSC_RATE = 30000 / 1001;
const DROP_FRAMES_PER_MINUTE = 1798;
const DROP_FRAMES_PER_TEN_MINUTES = 17982;
const QUARTER_FRAME = 0xf1;

/** Time code formats, by raw value of `sync.frame_rate`. `type` is the MTC code. */
const TIME_CODE_FORMATS = [
  {type: 0, labelRate: 24, frameRate: 24},
  {type: 1, labelRate: 25, frameRate: 25},
  {type: 2, labelRate: 30, frameRate: NTSC_RATE, isDropFrame: true},
  {type: 3, labelRate: 30, frameRate: NTSC_RATE},
  {type: 3, labelRate: 30, frameRate: 30},
];

function countDroppedLabels(frameCount) {
  const tenMinuteCount = Math.floor(frameCount / DROP_FRAMES_PER_TEN_MINUTES);
  const remainder = frameCount % DROP_FRAMES_PER_TEN_MINUTES;
  const minuteCount = Math.floor(
    Math.max(remainder - 2, 0) / DROP_FRAMES_PER_MINUTE,
  );
  return 18 * tenMinuteCount + 2 * minuteCount;
}

/** Returns the bytes `hr mn sc fr` of frame number `frameCount`. */
function encodeTimeCode(frameCount, {type, labelRate, isDropFrame}) {
  const label = frameCount + (isDropFrame ? countDroppedLabels(frameCount) : 0);
  const seconds = Math.floor(label / labelRate);
  return [
    (type << 5) | (Math.floor(seconds / 3600) % 24),
    Math.floor(seconds / 60) % 60,
    seconds % 60,
    label % labelRate,
  ];
}

/** Returns the time in seconds of the bytes `hr mn sc fr subframe`. */
function decodeTimeCode([hourByte, minute, second, frame, subframe], format) {
  const minuteCount = (hourByte & 0x1f) * 60 + minute;
  const droppedCount = format.isDropFrame
    ? 2 * (minuteCount - Math.floor(minuteCount / 10))
    : 0;
  const label = (minuteCount * 60 + second) * format.labelRate + frame;
  return (label - droppedCount + subframe / 100) / format.frameRate;
}

/** Returns quarter frame number `index`. Eight of them spell the first one's time. */
function encodeQuarterFrame(index, format) {
  const piece = index % 8;
  const fields = encodeTimeCode((index - piece) / 4, format);
  const field = fields[3 - (piece >> 1)];
  return [QUARTER_FRAME, (piece << 4) | (piece % 2 ? field >> 4 : field & 0xf)];
}

module.exports = {
  TIME_CODE_FORMATS,
  decodeTimeCode,
  encodeQuarterFrame,
  encodeTimeCode,
};
