import useCanWrite from '../../hooks/useCanWrite';
import useValues from '../../hooks/useValues';
import request from '../../store/request';
import {getPlayheadSeconds, sendAction} from './actions';
import {convertToSeconds, MAX_SECONDS} from './time';

const NEW_REGION_SECONDS = 16;
const PATHS = {
  loop: ['transport.loopOn', 'transport.loopFrom', 'transport.loopTo'],
  punch: ['transport.punchOn', 'transport.punchIn', 'transport.punchOut'],
};

/**
 * Returns the region with `id`, 'loop' or 'punch'. `range` is `{startSeconds, endSeconds}`,
 * or undefined while it is not set. `toggle` first sets it at the playhead if need be.
 */
export default function useRegion(id) {
  const [isOn, start, end, sampleRate, isTakeRunning] = useValues([
    ...PATHS[id],
    'transport.sampleRate',
    'transport.isTakeRunning',
  ]);
  const canWrite = useCanWrite();
  const startSeconds = convertToSeconds(start, sampleRate);
  const endSeconds = convertToSeconds(end, sampleRate);
  const range =
    startSeconds < endSeconds ? {startSeconds, endSeconds} : undefined;

  function saveRange(newRange, options) {
    return sendAction('setRegion', {region: id, ...newRange}, options);
  }

  function createRange() {
    const seconds = Math.min(
      getPlayheadSeconds() ?? 0,
      MAX_SECONDS - NEW_REGION_SECONDS,
    );
    return saveRange({
      startSeconds: seconds,
      endSeconds: seconds + NEW_REGION_SECONDS,
    });
  }

  async function toggle() {
    if (isOn || range || !(await createRange()).error) {
      await request('set', {path: PATHS[id][0], v: !isOn});
    }
  }

  return {
    id,
    isOn: Boolean(isOn),
    range,
    isDisabled: !canWrite || isTakeRunning || isOn === undefined,
    saveRange,
    toggle,
  };
}
