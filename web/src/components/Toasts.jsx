import checkIcon from '@material-design-icons/svg/filled/check_circle.svg?raw';
import errorIcon from '@material-design-icons/svg/filled/error.svg?raw';
import useNoticeStore, {dismissToast} from '../store/useNoticeStore';
import Button from './Button';
import Notice from './Notice';
import styles from './Toasts.module.css';

/** Shows the toast of `showToast`. */
export default function Toasts() {
  const toast = useNoticeStore(state => state.toast);
  if (!toast) {
    return null;
  }
  const {message, isError, action} = toast;

  function runAction() {
    dismissToast();
    action.onClick();
  }

  return (
    <div className={styles.toasts}>
      <Notice
        icon={isError ? errorIcon : checkIcon}
        tone={isError ? 'error' : undefined}
        actions={action && <Button onClick={runAction}>{action.label}</Button>}
        onDismiss={dismissToast}>
        {message}
      </Notice>
    </div>
  );
}
