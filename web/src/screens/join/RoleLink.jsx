import chevronIcon from '@material-design-icons/svg/filled/chevron_right.svg?raw';
import lockIcon from '@material-design-icons/svg/filled/lock.svg?raw';
import {Link} from 'wouter';
import Icon from '../../components/Icon';
import classNames from '../../utils/classNames';
import styles from './RoleLink.module.css';

/** One role on Join. `lockLabel`, if given, marks it as protected. */
export default function RoleLink({
  href,
  icon,
  title,
  hint,
  lockLabel,
  isMusician,
}) {
  return (
    <Link href={href} className={styles.link}>
      <span className={classNames(styles.badge, isMusician && styles.musician)}>
        <Icon svg={icon} size={28} />
      </span>
      <span>
        <strong className={styles.title}>{title}</strong>
        {hint}
        {lockLabel && <span className="visually-hidden">{lockLabel}</span>}
      </span>
      <Icon svg={lockLabel ? lockIcon : chevronIcon} size={22} />
    </Link>
  );
}
