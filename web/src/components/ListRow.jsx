import deleteIcon from '@material-design-icons/svg/filled/delete.svg?raw';
import moreIcon from '@material-design-icons/svg/filled/more_vert.svg?raw';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import useDrag from '../hooks/useDrag';
import MenuSheet from '../modals/MenuSheet';
import classNames from '../utils/classNames';
import {clamp} from '../utils/numbers';
import Icon from './Icon';
import IconButton from './IconButton';
import styles from './ListRow.module.css';

const DELETE_DISTANCE_PX = 88;

/**
 * A row of a `<ul>`. `menuItems` (see `MenuSheet`) open from its More button.
 * `onDelete` runs on a swipe to the left and from that menu, and should ask first.
 */
export default function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  isSelected,
  isDisabled,
  onClick,
  onDelete,
  menuItems = [],
  className,
}) {
  const {t} = useTranslation();
  const [offset, setOffset] = useState(0);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const wasSwipedRef = useRef(false);
  const dragHandlers = useDrag({
    axis: 'x',
    isDisabled: !onDelete,
    onStart() {
      wasSwipedRef.current = true;
    },
    onMove: ({deltaX}) => setOffset(clamp(deltaX, -DELETE_DISTANCE_PX, 0)),
    onEnd(event) {
      setOffset(0);
      // The click that ends a mouse drag is dispatched before this timer.
      setTimeout(() => (wasSwipedRef.current = false));
      if (offset === -DELETE_DISTANCE_PX && event.type === 'pointerup') {
        onDelete();
      }
    },
  });

  const deleteItem = {
    label: t('actions.delete'),
    icon: deleteIcon,
    isDestructive: true,
    onClick: onDelete,
  };
  const items = onDelete ? [...menuItems, deleteItem] : menuItems;
  const Body = onClick ? 'button' : 'div';
  const buttonProps = onClick && {
    type: 'button',
    disabled: isDisabled,
    'aria-current': isSelected,
    onClick: () => onClick(),
  };

  return (
    <li className={classNames(styles.row, className)}>
      <div
        {...dragHandlers}
        onClickCapture={event =>
          wasSwipedRef.current && event.stopPropagation()
        }
        className={classNames(styles.content, isSelected && styles.selected)}
        style={{transform: `translateX(${offset}px)`}}>
        <Body {...buttonProps} className={styles.body}>
          {leading && <span className={styles.leading}>{leading}</span>}
          <span className={styles.text}>
            <strong className="truncate">{title}</strong>
            {subtitle && <span className={styles.subtitle}>{subtitle}</span>}
          </span>
        </Body>
        {trailing}
        {items.length > 0 && (
          <IconButton
            variant="plain"
            icon={moreIcon}
            label={t('actions.more', {name: title})}
            onClick={() => setIsMenuOpen(true)}
          />
        )}
      </div>
      {offset < 0 && (
        <span className={styles.deleteHint} style={{width: -offset}}>
          <Icon svg={deleteIcon} size={24} />
        </span>
      )}
      {isMenuOpen && (
        <MenuSheet
          title={title}
          items={items}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </li>
  );
}
