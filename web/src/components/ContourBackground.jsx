import classNames from '../utils/classNames';
import styles from './ContourBackground.module.css';

/** A full, scrolling page on the contour lines, clear of the system bars. */
export default function ContourBackground({className, children}) {
  return <main className={classNames(styles.page, className)}>{children}</main>;
}
