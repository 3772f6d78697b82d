import closeIcon from '@material-design-icons/svg/filled/close.svg?raw';
import {useId, useRef} from 'react';
import {createPortal} from 'react-dom';
import {useTranslation} from 'react-i18next';
import IconButton from '../components/IconButton';
import useDialogFocus from '../hooks/useDialogFocus';
import useVisibleArea from '../hooks/useVisibleArea';
import classNames from '../utils/classNames';
import styles from './BottomSheet.module.css';

/**
 * A modal sheet, centred on wide screens, that is open while it is rendered.
 * `children` scroll; `footer` holds the buttons and stays above the keyboard.
 */
export default function BottomSheet({
  title,
  onClose,
  onKeyDown,
  footer,
  isWide,
  role = 'dialog',
  children,
}) {
  const {t} = useTranslation();
  const titleId = useId();
  const dialogRef = useRef(null);
  const containFocus = useDialogFocus(dialogRef);
  const visibleArea = useVisibleArea();

  // React bubbles events through a portal, so the sheet stops them for its owner.
  function handleKeyDown(event) {
    event.stopPropagation();
    containFocus(event);
    onKeyDown?.(event);
    if (event.key === 'Escape') {
      onClose();
    }
  }

  return createPortal(
    <div
      className={styles.overlay}
      style={visibleArea}
      onPointerDown={event => event.stopPropagation()}
      onClick={event => event.stopPropagation()}>
      <div className={styles.backdrop} onClick={() => onClose()} />
      <div
        ref={dialogRef}
        role={role}
        aria-modal
        aria-labelledby={titleId}
        tabIndex={-1}
        className={classNames(styles.sheet, isWide && styles.wide)}
        onKeyDown={handleKeyDown}>
        <div className={styles.header}>
          <h2 id={titleId} className={styles.title}>
            {title}
          </h2>
          <IconButton
            variant="plain"
            icon={closeIcon}
            label={t('actions.close')}
            onClick={() => onClose()}
          />
        </div>
        <div className={styles.body}>{children}</div>
        {footer && <div className={styles.footer}>{footer}</div>}
      </div>
    </div>,
    document.body,
  );
}
