import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Digits from '../../components/Digits';
import SliderTrack from '../../components/SliderTrack';
import useChannel from '../../hooks/useChannel';
import useControl from '../../hooks/useControl';
import {formatPan, formatSigned, UNKNOWN_TEXT} from '../../utils/format';
import {createLinearScale} from '../../utils/scales';
import {colors} from '../../utils/theme';
import ChannelName from './ChannelName';
import styles from './TrimsSheet.module.css';

/** In steps of a send: about 12 dB each way at usual levels. */
const TRIM_RANGE = 50;
const PAN_SCALE = createLinearScale(-63, 63);

function PanSlider({path, label, canAdjust}) {
  const control = useControl(path);
  return (
    <SliderTrack
      label={label}
      control={{...control, isDisabled: !canAdjust}}
      scale={PAN_SCALE}
      format={formatPan}
      resetValue={0}
      colour={colors.secondaryText}
      className={styles.pan}>
      <span className={styles.panValue}>
        {control.value === undefined ? UNKNOWN_TEXT : formatPan(control.value)}
      </span>
    </SliderTrack>
  );
}

/** One channel's trim, and its pan if `panField` is not empty. */
export default function TrimRow({channelId, panField, canAdjust}) {
  const {t} = useTranslation('musician');
  const channel = useChannel(channelId);
  const name = `${channel.name} (${channel.label})`;
  const trim = useControl(`monitor.trims.${channelId}`, {
    toRequest: (_, value) => [
      'monitor',
      {action: 'set', trims: {[channelId]: value}},
    ],
  });
  // An engineer's move can leave a larger trim. The range only grows, so that a drag keeps its scale.
  const [range, setRange] = useState(TRIM_RANGE);
  if (Math.abs(trim.value) > range) {
    setRange(Math.abs(trim.value));
  }

  return (
    <li className={styles.row}>
      <ChannelName channel={channel} />
      <SliderTrack
        label={t('trims.trim', {name})}
        control={{...trim, isDisabled: !canAdjust}}
        scale={createLinearScale(-range, range)}
        format={formatSigned}
        // A double tap removes a boost, and never raises a level.
        resetValue={trim.value >= 0 ? 0 : undefined}
        originValue={0}
        colour={channel.colour}
        className={styles.trim}
      />
      <Digits className={styles.value}>{formatSigned(trim.value)}</Digits>
      {panField && (
        <PanSlider
          path={`${channelId}.${panField}`}
          label={t('trims.pan', {name})}
          canAdjust={canAdjust}
        />
      )}
    </li>
  );
}
