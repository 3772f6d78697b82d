import stopIcon from '@material-design-icons/svg/filled/stop.svg?raw';
import {useTranslation} from 'react-i18next';
import locale from '../../assets/locales/transport.json';
import Digits from '../../components/Digits';
import ShellTile from '../../components/ShellTile';
import useValues from '../../hooks/useValues';
import request from '../../store/request';
import {registerLocale} from '../../utils/i18n';

registerLocale('transport', locale);

const PATHS = [
  'transport.state',
  'transport.timeCode',
  'transport.isPositionKnown',
];

/** The time code and Stop, while the transport runs. */
export default function TransportStatus() {
  const {t} = useTranslation('transport');
  const [state = 'stopped', timeCode, isPositionKnown] = useValues(PATHS);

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
      {isPositionKnown ? <Digits>{timeCode}</Digits> : t('stop')}
    </ShellTile>
  );
}
