import fastForwardIcon from '@material-design-icons/svg/filled/fast_forward.svg?raw';
import rewindIcon from '@material-design-icons/svg/filled/fast_rewind.svg?raw';
import recordIcon from '@material-design-icons/svg/filled/fiber_manual_record.svg?raw';
import playIcon from '@material-design-icons/svg/filled/play_arrow.svg?raw';
import toStartIcon from '@material-design-icons/svg/filled/skip_previous.svg?raw';
import stopIcon from '@material-design-icons/svg/filled/stop.svg?raw';
import {useTranslation} from 'react-i18next';
import IconButton from '../../../components/IconButton';
import useCanWrite from '../../../hooks/useCanWrite';
import useValue from '../../../hooks/useValue';
import {locateTo, sendAction} from '../actions';
import styles from './TransportPanel.module.css';

/** The row of transport buttons. Rewind and fast forward run until they are pressed again. */
export default function TransportButtons({canMove, onRecord}) {
  const {t} = useTranslation('daw');
  const state = useValue('transport.state');
  const canWrite = useCanWrite();
  const isRecording = state === 'recording';
  const isPlaying = state === 'playing' || isRecording;

  function getWindProps(action) {
    return {
      label: t(`controls.${action}`),
      variant: state === action ? 'primary' : undefined,
      isPressed: state === action,
      disabled: !canMove,
      onClick: () => sendAction(state === action ? 'stop' : action),
    };
  }

  return (
    <div className={styles.buttons}>
      <IconButton
        icon={toStartIcon}
        label={t('controls.toStart')}
        disabled={!canMove}
        onClick={() => locateTo(0)}
      />
      <IconButton icon={rewindIcon} {...getWindProps('rewind')} />
      <IconButton icon={fastForwardIcon} {...getWindProps('ffwd')} />
      <IconButton
        icon={stopIcon}
        label={t('controls.stop')}
        disabled={!canWrite}
        onClick={() => sendAction('stop')}
      />
      <IconButton
        icon={playIcon}
        label={t('controls.play')}
        variant={isPlaying ? 'primary' : undefined}
        isPressed={isPlaying}
        disabled={!canWrite}
        onClick={() => sendAction('play')}
      />
      <IconButton
        icon={recordIcon}
        label={t(isRecording ? 'controls.punchOut' : 'controls.record')}
        variant={isRecording ? 'danger' : undefined}
        disabled={!canWrite}
        className={isRecording ? styles.recording : styles.record}
        onClick={onRecord}
      />
    </div>
  );
}
