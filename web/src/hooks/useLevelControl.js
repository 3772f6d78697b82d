import {useMemo} from 'react';
import {toSetRequest} from '../store/gesture';
import {SILENT_DB} from '../utils/format';
import {createLevelScale} from '../utils/scales';
import useControl from './useControl';
import useProfile from './useProfile';

const FALLBACK_TABLE_DB = [SILENT_DB, 0];

/**
 * Binds a control in dB to the level of a channel, or to its send to
 * `busNumber`, and adds the level's `scale`. A value of the console's level
 * table is written as its 0-127 step, and any other as dB.
 */
export default function useLevelControl(
  channelId,
  busNumber,
  {isSampled} = {},
) {
  const stepPath = busNumber
    ? `${channelId}.sends.${busNumber}`
    : `${channelId}.fader`;
  const dbPath = busNumber
    ? `${channelId}.sendsDb.${busNumber}`
    : `${channelId}.faderDb`;
  const levelTableDb = useProfile()?.levelTableDb ?? FALLBACK_TABLE_DB;
  const scale = useMemo(() => createLevelScale(levelTableDb), [levelTableDb]);
  const control = useControl(dbPath, {
    isSampled,
    parameterPath: stepPath,
    toRequest(_, levelDb, gestureId) {
      const step = levelTableDb.indexOf(levelDb);
      return step < 0
        ? toSetRequest(dbPath, levelDb, gestureId)
        : toSetRequest(stepPath, step, gestureId);
    },
  });
  return {...control, scale};
}
