import classNames from '../utils/classNames';
import styles from './Tabs.module.css';

const KEY_OFFSETS = {ArrowLeft: -1, ArrowRight: 1};

/** A segmented choice among `tabs`, each `{id, label}`. It scrolls when they do not fit. */
export default function Tabs({
  label,
  tabs,
  selectedId,
  onSelect,
  isDisabled,
  className,
}) {
  const selectedIndex = tabs.findIndex(tab => tab.id === selectedId);

  function handleKeyDown(event, index) {
    const offset = KEY_OFFSETS[event.key];
    if (offset) {
      event.preventDefault();
      const nextIndex = (index + offset + tabs.length) % tabs.length;
      event.currentTarget.parentElement.children[nextIndex].focus();
      onSelect(tabs[nextIndex].id);
    }
  }

  return (
    <div
      role="tablist"
      aria-label={label}
      className={classNames(styles.tabs, className)}>
      {tabs.map((tab, index) => (
        <button
          key={tab.id}
          type="button"
          role="tab"
          aria-selected={index === selectedIndex}
          tabIndex={index === Math.max(selectedIndex, 0) ? 0 : -1}
          disabled={isDisabled}
          className={styles.tab}
          onClick={() => onSelect(tab.id)}
          onKeyDown={event => handleKeyDown(event, index)}>
          {tab.label}
        </button>
      ))}
    </div>
  );
}
