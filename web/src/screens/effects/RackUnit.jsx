import {useEffect, useRef} from 'react';
import {Link} from 'wouter';
import classNames from '../../utils/classNames';
import styles from './RackUnit.module.css';
import useProcessor from './useProcessor';

/** One processor in the rack, which links to its page. */
export default function RackUnit({number, catalog, isSelected}) {
  const {label, colour, patchName, algorithm} = useProcessor(number, catalog);
  const itemRef = useRef(null);

  useEffect(() => {
    if (isSelected) {
      itemRef.current.scrollIntoView({block: 'nearest', inline: 'nearest'});
    }
  }, [isSelected]);

  return (
    <li ref={itemRef} className={styles.item}>
      <Link
        href={`/effects/${number}`}
        aria-current={isSelected}
        className={styles.unit}>
        <span className={styles.badge} style={{background: colour}}>
          {label}
        </span>
        <strong className="truncate">{patchName}</strong>
        <span className={classNames(styles.algorithm, 'truncate')}>
          {algorithm?.name}
        </span>
      </Link>
    </li>
  );
}
