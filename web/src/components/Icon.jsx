import classNames from '../utils/classNames';
import styles from './Icon.module.css';

/** A decorative Material icon. `svg` is the text of its file, imported with `?raw`. */
export default function Icon({svg, size = 20, className}) {
  return (
    <span
      aria-hidden
      className={classNames(styles.icon, className)}
      style={{width: size, height: size}}
      dangerouslySetInnerHTML={{__html: svg}}
    />
  );
}
