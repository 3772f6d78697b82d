import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import useMediaQuery, {NARROW_SCREEN} from '../hooks/useMediaQuery';
import ConsoleSummary from '../screens/engineer/ConsoleSummary';
import FineModeButton from '../screens/engineer/FineModeButton';
import HistoryButtons from '../screens/engineer/HistoryButtons';
import ShellTiles from '../screens/engineer/ShellTiles';
import useFineModeStore from '../store/useFineModeStore';
import classNames from '../utils/classNames';
import styles from './ScreenFrame.module.css';

/**
 * The frame of an engineer's screen. `toolbar` leads the header, and takes a
 * row of its own on a portrait screen; without one, `title` shows there. The
 * body is a flex column that scrolls if its content overflows. While fine mode is
 * on, the header shows its toggle, unless the screen `hasFineToggle` of its own.
 */
export default function ScreenFrame({
  title,
  toolbar,
  hasFineToggle,
  className,
  children,
}) {
  const {t} = useTranslation();
  const isNarrow = useMediaQuery(NARROW_SCREEN);
  const isFineMode = useFineModeStore(state => state.isFineMode);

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
          {isFineMode && !hasFineToggle && <FineModeButton />}
          {isNarrow && <ShellTiles />}
          <HistoryButtons />
        </div>
      </div>
      <div className={classNames(styles.body, className)}>{children}</div>
    </main>
  );
}
