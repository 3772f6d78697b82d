import dropDownIcon from '@material-design-icons/svg/filled/arrow_drop_down.svg?raw';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import Meter from '../../../components/Meter';
import useChannel from '../../../hooks/useChannel';
import useControl from '../../../hooks/useControl';
import {useCapability} from '../../../hooks/useProfile';
import useValue from '../../../hooks/useValue';
import classNames from '../../../utils/classNames';
import {UNKNOWN_TEXT} from '../../../utils/format';
import VTrackSheet from '../sheets/VTrackSheet';
import styles from './TrackHeader.module.css';

/** A track's name and meter, its V-Track selector and its record arm. */
export default memo(function TrackHeader({trackId}) {
  const {t} = useTranslation('daw');
  const {name, number, colour, isNamed} = useChannel(trackId);
  const status = useControl(`${trackId}.status`);
  const vTrack = useControl(`${trackId}.activeVTrack`);
  const isTakeRunning = useValue('transport.isTakeRunning');
  const hasMeters = useCapability('meters');
  const [isChoosing, setIsChoosing] = useState(false);
  const isArmed = status.value === 'record';
  const vTrackNumber = vTrack.value ?? UNKNOWN_TEXT;

  return (
    <div className={styles.header} style={{borderColor: colour}}>
      <div className={styles.name}>
        <strong className="truncate">{name}</strong>
        {isNamed && (
          <span className="truncate">{t('channelNames.tracks', {number})}</span>
        )}
      </div>
      {hasMeters && (
        <div className={styles.meter}>
          <Meter channelId={trackId} />
        </div>
      )}
      {!vTrack.isAbsent && (
        <Button
          aria-label={t('track.chooseVTrack', {name, number: vTrackNumber})}
          disabled={vTrack.isDisabled || isTakeRunning}
          className={styles.vTrack}
          onClick={() => setIsChoosing(true)}>
          {t('track.vTrack', {number: vTrackNumber})}
          <Icon svg={dropDownIcon} size={16} />
        </Button>
      )}
      <Button
        aria-label={t(status.isUnknown ? 'track.armUnknown' : 'track.arm', {
          name,
        })}
        variant={isArmed ? 'danger' : undefined}
        isPressed={isArmed}
        disabled={status.isDisabled || isTakeRunning}
        className={classNames(styles.arm, isArmed && styles.armed)}
        onClick={() => status.set(isArmed ? 'play' : 'record')}>
        {status.isUnknown ? UNKNOWN_TEXT : <span className={styles.dot} />}
      </Button>
      {isChoosing && (
        <VTrackSheet
          trackName={name}
          control={vTrack}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </div>
  );
});
