import warningIcon from '@material-design-icons/svg/filled/warning.svg?raw';
import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import useProfile from '../../../hooks/useProfile';
import useValues from '../../../hooks/useValues';
import {sendAction} from '../actions';
import styles from './Timeline.module.css';

const PATHS = [
  'settings.mmcMode',
  'settings.mmcSource',
  'settings.syncGenerator',
  'settings.syncMode',
  'transport.sampleRate',
  'transport.needsSampleRate',
  'markers.status',
];

/** Returns the first thing that keeps the transport or the markers from working, if any. */
function useProblem(onOpenOptions) {
  const {t} = useTranslation('daw');
  const profile = useProfile();
  const [
    mmcMode,
    mmcSource,
    generator,
    syncMode,
    sampleRate,
    needsSampleRate,
    markerStatus,
  ] = useValues(PATHS);

  if (mmcMode && (mmcMode !== 'Slave' || mmcSource !== 'MIDI')) {
    return {text: t('notices.remote')};
  }
  if (generator && (generator !== 'MTC' || syncMode !== 'INT')) {
    return {text: t('notices.timeCode')};
  }
  if (needsSampleRate && !sampleRate) {
    return {
      text: t('notices.sampleRate', {model: profile.name}),
      action: {children: t('notices.choose'), onClick: onOpenOptions},
    };
  }
  if (markerStatus === 'failed') {
    return {
      text: t('markers.failed'),
      action: {
        children: t('markers.reload'),
        onClick: () => sendAction('reloadMarkers'),
      },
    };
  }
  return undefined;
}

/** Says what is missing, under the lanes. */
export default function TimelineNotice({onOpenOptions}) {
  const problem = useProblem(onOpenOptions);
  if (!problem) {
    return null;
  }
  return (
    <div className={styles.notice}>
      <Notice
        icon={warningIcon}
        tone="warning"
        actions={problem.action && <Button {...problem.action} />}>
        {problem.text}
      </Notice>
    </div>
  );
}
