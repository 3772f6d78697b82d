import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import useMediaQuery, {NARROW_SCREEN} from '../hooks/useMediaQuery';
import ConsoleSummary from '../screens/engineer/ConsoleSummary';
import HistoryButtons from '../screens/engineer/HistoryButtons';
import ShellTiles from '../screens/engineer/ShellTiles';
import classNames from '../utils/classNames';
import styles from './ScreenFrame.module.css';

/**
 * The frame of an engineer's screen. `toolbar` leads the header, and takes a
 * row of its own on a portrait screen; without one, `title` shows there. The
 * body is a flex column that scrolls if its content overflows.
 */
export default function ScreenFrame({title, toolbar, className, children}) {
  const {t} = useTranslation();
  const isNarrow = useMediaQuery(NARROW_SCREEN);

  useEffect(() => {
    document.title = `${title} · ${t('appName')}`;
  }, [title, t]);

  return (
    <main className={styles.frame}>
      <div className={styles.header}>
        <div className={styles.toolbar}>
          <h1 className={toolbar ? 'visually-hidden' : styles.title}>
            {title}
          </h1>
          {toolbar}
        </div>
        <div className={styles.status}>
          <ConsoleSummary />
          {isNarrow && <ShellTiles />}
          <HistoryButtons />
        </div>
      </div>
      <div className={classNames(styles.body, className)}>{children}</div>
    </main>
  );
}
