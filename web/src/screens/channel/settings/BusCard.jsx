import {useTranslation} from 'react-i18next';
import {Link} from 'wouter';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import useChannel from '../../../hooks/useChannel';
import {parseChannelId} from '../../../utils/channels';
import PathSwitch from '../PathSwitch';
import styles from './SettingsTab.module.css';

/** An AUX bus's pre-fader and stereo switches, and the way to its mix. */
export default function BusCard({channelId}) {
  const {t} = useTranslation('channel');
  const {number} = parseChannelId(channelId);
  const partner = useChannel(`aux.${number % 2 ? number + 1 : number - 1}`);
  const pairLabel = t('bus.linked', {name: partner.label});

  return (
    <Card title={t('bus.title')}>
      <PathSwitch path={`${channelId}.preFader`} label={t('bus.preFader')}>
        {t('bus.preFader')}
      </PathSwitch>
      <PathSwitch
        path={`auxPairs.${Math.ceil(number / 2)}.linked`}
        label={pairLabel}>
        {pairLabel}
      </PathSwitch>
      <Button
        as={Link}
        href={`/mixer/inputs/1?bus=${number}`}
        variant="sends"
        className={styles.sendsLink}>
        {t('bus.sendsOnFader')}
      </Button>
    </Card>
  );
}
