import repeatIcon from '@material-design-icons/svg/filled/repeat.svg?raw';
import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import useCanWrite from '../../../hooks/useCanWrite';
import useProfile from '../../../hooks/useProfile';
import useValues from '../../../hooks/useValues';
import {locateForRetake} from '../actions';
import useRegion from '../useRegion';
import JogWheel from './JogWheel';
import TimeDisplay from './TimeDisplay';
import TransportButtons from './TransportButtons';
import styles from './TransportPanel.module.css';

function RegionToggle({id, variant, ...buttonProps}) {
  const {t} = useTranslation('daw');
  const region = useRegion(id);
  return (
    <Button
      variant={region.isOn ? variant : undefined}
      isPressed={region.isOn}
      disabled={region.isDisabled}
      onClick={region.toggle}
      {...buttonProps}>
      {t(`regions.${id}`)}
    </Button>
  );
}

/** The time code, the transport's buttons and the jog wheel. */
export default function TransportPanel({onRecord, onOpenSheet}) {
  const {t} = useTranslation('daw');
  const {capabilities} = useProfile();
  const canWrite = useCanWrite();
  const [isTakeRunning, canRetake] = useValues([
    'transport.isTakeRunning',
    'transport.canRetake',
  ]);
  const canMove = canWrite && !isTakeRunning;

  return (
    <section aria-label={t('controls.label')} className={styles.panel}>
      <TimeDisplay canMove={canMove} onGoTo={() => onOpenSheet('goTo')} />
      <TransportButtons canMove={canMove} onRecord={onRecord} />
      <div className={styles.modes}>
        {capabilities.punchLoop && (
          <>
            <RegionToggle id="loop" variant="sends" icon={repeatIcon} />
            <RegionToggle id="punch" variant="danger" />
          </>
        )}
        <Button disabled={!canMove || !canRetake} onClick={locateForRetake}>
          {t('controls.retake')}
        </Button>
        {capabilities.locators && (
          <Button onClick={() => onOpenSheet('locators')}>
            {t('locators.title')}
          </Button>
        )}
      </div>
      <JogWheel canMove={canMove} />
    </section>
  );
}
