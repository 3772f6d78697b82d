import linkIcon from '@material-design-icons/svg/filled/link.svg?raw';
import {Link} from 'wouter';
import Icon from '../../components/Icon';
import useChannel from '../../hooks/useChannel';
import useValue from '../../hooks/useValue';
import {describeChannel} from '../../utils/channels';
import classNames from '../../utils/classNames';
import styles from './NamePlate.module.css';
import {t} from './text';

/** A strip's name, label, stereo link and DCAs. It opens Channel Detail. */
export default function NamePlate({
  channelId,
  name: nameOverride,
  colour: colourOverride,
}) {
  const channel = useChannel(channelId);
  const linkedId = useValue(`${channelId}.linkedTo`);
  const numbers = useValue(`${channelId}.dcaIds`)?.join();
  const name = nameOverride || channel.name;

  return (
    <Link
      href={`/channel/${channelId}`}
      className={styles.plate}
      style={{background: colourOverride ?? channel.colour}}>
      <strong className={classNames(styles.name, 'truncate')}>{name}</strong>
      <span className={classNames(styles.details, 'truncate')}>
        {channel.label !== name && channel.label}
        {linkedId && (
          <span
            role="img"
            aria-label={t('strip.linkedTo', {
              label: describeChannel(linkedId).label,
            })}
            className={styles.link}>
            <Icon svg={linkIcon} size={13} />
          </span>
        )}
        {numbers && (
          <span className={styles.dcas}>
            <span className={styles.long}>{t('strip.dcas', {numbers})}</span>
            <span className={styles.short}>
              {t('strip.dcasShort', {numbers})}
            </span>
          </span>
        )}
      </span>
    </Link>
  );
}
