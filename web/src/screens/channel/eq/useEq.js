import useValues from '../../../hooks/useValues';
import {EQ_BANDS} from './eqBands';

const FIELDS = ['on', 'type', 'freqHz', 'gainDb', 'q'];

/**
 * Returns whether a channel's EQ `isBypassed`, and its `filters`: each of `EQ_BANDS`
 * with `path`, `isOn`, `type`, `freqHz`, `gainDb` and `q`. `filters` is undefined until they have been read.
 */
export default function useEq(channelId) {
  const [isBypassed, ...values] = useValues([
    `${channelId}.eq.bypass`,
    ...EQ_BANDS.flatMap(band =>
      FIELDS.map(field => `${channelId}.${band.field}.${field}`),
    ),
  ]);
  const filters = EQ_BANDS.map((band, index) => {
    const [isBandOn, type = band.type, freqHz, gainDb, q] = values.slice(
      index * FIELDS.length,
    );
    const path = `${channelId}.${band.field}`;
    const isOn = isBandOn ?? type !== 'off';
    return {...band, path, isOn, type, freqHz, gainDb, q};
  });
  const isRead = filters.every(({type, freqHz}) => type && freqHz);
  return {isBypassed, filters: isRead ? filters : undefined};
}
