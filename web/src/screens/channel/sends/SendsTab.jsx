import {useTranslation} from 'react-i18next';
import Card from '../../../components/Card';
import ParameterSlider from '../../../components/ParameterSlider';
import Slider from '../../../components/Slider';
import useChannel from '../../../hooks/useChannel';
import useLevelControl from '../../../hooks/useLevelControl';
import useProfile, {findParameter} from '../../../hooks/useProfile';
import useValue from '../../../hooks/useValue';
import {describeChannel} from '../../../utils/channels';
import classNames from '../../../utils/classNames';
import {formatDb, formatPan} from '../../../utils/format';
import {listNumbers} from '../../../utils/numbers';
import useBusName from '../../mixer/useBusName';
import PathSwitch from '../PathSwitch';
import styles from './SendsTab.module.css';

function Send({channelId, busNumber}) {
  const {t} = useTranslation('channel');
  const {label: bus, colour} = useChannel(`aux.${busNumber}`);
  const busName = useBusName(busNumber);
  const level = useLevelControl(channelId, busNumber);
  const isPreFader = useValue(`aux.${busNumber}.preFader`);
  const isOff = useValue(`${channelId}.sendOn.${busNumber}`) === false;
  const tapName = isPreFader ? 'sends.pre' : 'sends.post';

  return (
    <div className={styles.send}>
      <div className={styles.header}>
        <h2 className={classNames(styles.name, 'truncate')}>{busName}</h2>
        <PathSwitch
          path={`${channelId}.sendOn.${busNumber}`}
          label={t('sends.switch', {bus})}
        />
      </div>
      <Slider
        label={t('sends.level', {bus})}
        caption={t(isPreFader === undefined ? 'sends.levelCaption' : tapName)}
        control={level}
        format={formatDb}
        colour={isOff ? 'var(--color-secondary-text)' : colour}
      />
    </div>
  );
}

/** The sends to the one or two `busNumbers` that share the pan `panNumber`. */
function SendCard({channelId, busNumbers, panNumber}) {
  const {t} = useTranslation('channel');
  const isMono = useValue(`auxPairs.${panNumber}.linked`) === false;
  const [first, second] = busNumbers;
  const bus = second
    ? t('sends.pair', {first, second})
    : describeChannel(`aux.${first}`).label;

  return (
    <Card aria-label={bus} className={styles.card}>
      {busNumbers.map(busNumber => (
        <Send key={busNumber} channelId={channelId} busNumber={busNumber} />
      ))}
      <ParameterSlider
        path={`${channelId}.sendPans.${panNumber}`}
        label={t('sends.pan', {bus})}
        caption={t(isMono ? 'sends.monoPan' : 'sends.pan', {bus})}
        format={formatPan}
        resetValue={0}
        colour={isMono ? 'var(--color-secondary-text)' : 'var(--color-sends)'}
      />
    </Card>
  );
}

/** Every send of a channel. Buses share a pan in pairs, unless each is stereo by itself. */
export default function SendsTab({channelId}) {
  const profile = useProfile();
  const hasPairs = Boolean(findParameter(profile, 'auxPairs.1.linked'));
  const cardCount = profile.sections.aux / (hasPairs ? 2 : 1);

  return (
    <div className={styles.sends}>
      {listNumbers(cardCount).map(number => (
        <SendCard
          key={number}
          channelId={channelId}
          busNumbers={hasPairs ? [2 * number - 1, 2 * number] : [number]}
          panNumber={number}
        />
      ))}
    </div>
  );
}
