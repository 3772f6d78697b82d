import headphonesIcon from '@material-design-icons/svg/filled/headphones.svg?raw';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import useValue from '../../hooks/useValue';
import request from '../../store/request';
import './registerShellLocale';
import SoloNotice from './SoloNotice';

function TakeoverNotice({id, musicianName}) {
  const {t} = useTranslation('monitorsShell');
  const answerTakeover = isApproved =>
    request('monitor', {action: 'answerTakeover', id, isApproved});
  return (
    <Notice
      icon={headphonesIcon}
      actions={
        <>
          <Button onClick={() => answerTakeover(false)}>
            {t('takeover.decline')}
          </Button>
          <Button variant="primary" onClick={() => answerTakeover(true)}>
            {t('takeover.approve')}
          </Button>
        </>
      }>
      {t('takeover.message', {name: musicianName})}
    </Notice>
  );
}

function RestoreNotice({names}) {
  const {t} = useTranslation('monitorsShell');
  return (
    <Notice
      icon={headphonesIcon}
      tone="warning"
      actions={
        <Button
          variant="primary"
          onClick={() => request('monitor', {action: 'restoreAll'})}>
          {t('overwritten.restore')}
        </Button>
      }
      onDismiss={() => request('monitor', {action: 'dismissRestore'})}>
      {t('overwritten.message', {names: names.join(', ')})}
    </Notice>
  );
}

/** What an engineer must know about the headphones, on whichever screen is open. */
export default function MonitorNotices() {
  const takeovers = useValue('monitors.takeovers');
  const overwrittenNames = useValue('monitors.overwrittenNames');
  const soloWarning = useValue('monitors.soloWarning');
  return (
    <>
      {soloWarning === 'active' && <SoloNotice />}
      {takeovers.map(takeover => (
        <TakeoverNotice key={takeover.id} {...takeover} />
      ))}
      {overwrittenNames.length > 0 && (
        <RestoreNotice names={overwrittenNames} />
      )}
    </>
  );
}
