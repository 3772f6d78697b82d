import Icon from '../components/Icon';
import classNames from '../utils/classNames';
import BottomSheet from './BottomSheet';
import styles from './MenuSheet.module.css';

/**
 * A sheet of choices that closes on a choice. Each of `items` is
 * `{label, onClick, detail?, icon?, isSelected?, isDestructive?, isDisabled?}`.
 */
export default function MenuSheet({title, items, onClose}) {
  function chooseItem(item) {
    onClose();
    item.onClick();
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      {items.map((item, index) => (
        <button
          key={index}
          type="button"
          aria-current={item.isSelected}
          disabled={item.isDisabled}
          className={classNames(
            styles.item,
            item.isDestructive && styles.destructive,
          )}
          onClick={() => chooseItem(item)}>
          {item.icon && (
            <Icon svg={item.icon} size={22} className={styles.icon} />
          )}
          <strong className={styles.label}>{item.label}</strong>
          {item.detail && <span className={styles.detail}>{item.detail}</span>}
        </button>
      ))}
    </BottomSheet>
  );
}
