import stopIcon from '@material-design-icons/svg/filled/stop.svg?raw';
import {useTranslation} from 'react-i18next';
import locale from '../../assets/locales/transport.json';
import ShellTile from '../../components/ShellTile';
import useValues from '../../hooks/useValues';
import request from '../../store/request';
import {registerLocale} from '../../utils/i18n';
import TimeCode from './TimeCode';

registerLocale('transport', locale);

const PATHS = ['transport.state', 'transport.isPositionKnown'];

/** The time code and Stop, while the transport runs. */
export default function TransportStatus() {
  const {t} = useTranslation('transport');
  const [state = 'stopped', isPositionKnown] = useValues(PATHS);

  if (state === 'stopped') {
    return null;
  }
  const isRecording = state === 'recording';
  return (
    <ShellTile
      icon={stopIcon}
      label={t(isRecording ? 'stopRecording' : 'stopPlaying')}
      variant={isRecording ? 'danger' : undefined}
      onClick={() => request('transport', {action: 'stop'})}>
      {isPositionKnown ? <TimeCode /> : t('stop')}
    </ShellTile>
  );
}
