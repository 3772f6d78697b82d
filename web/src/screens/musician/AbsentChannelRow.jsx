import addIcon from '@material-design-icons/svg/filled/add.svg?raw';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import useChannel from '../../hooks/useChannel';
import {requestMonitor} from '../../utils/headphones';
import ChannelName from './ChannelName';
import styles from './TrimsSheet.module.css';

/** A channel whose send is silent or unknown, with the button that fades it in. */
export default function AbsentChannelRow({channelId, canAdjust}) {
  const {t} = useTranslation('musician');
  const channel = useChannel(channelId);
  return (
    <li className={styles.row}>
      <ChannelName channel={channel} />
      <Button
        icon={addIcon}
        aria-label={t('trims.addNamed', {
          name: `${channel.name} (${channel.label})`,
        })}
        disabled={!canAdjust}
        className={styles.add}
        onClick={() => requestMonitor('add', {channelIds: [channelId]})}>
        {t('trims.add')}
      </Button>
    </li>
  );
}
