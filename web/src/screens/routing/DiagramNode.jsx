import addIcon from '@material-design-icons/svg/filled/add.svg?raw';
import {memo} from 'react';
import Icon from '../../components/Icon';
import classNames from '../../utils/classNames';
import styles from './Diagram.module.css';

/** One node's button. `emphasis` is 'selected', 'onPath', 'offPath' or undefined. */
function DiagramNode({
  nodeId,
  node,
  box,
  label,
  emphasis,
  isOffered,
  isTabStop,
}) {
  const {left, top, width, height} = box;
  return (
    <button
      type="button"
      data-node-id={nodeId}
      aria-label={label}
      aria-pressed={emphasis === 'selected'}
      title={node.name}
      tabIndex={isTabStop ? 0 : -1}
      className={classNames(
        styles.node,
        styles[emphasis],
        isOffered && styles.offered,
      )}
      style={{left, top, width, height, '--node-colour': node.colour}}>
      <strong className="truncate">{node.title}</strong>
      {node.caption && <span className="truncate">{node.caption}</span>}
      {isOffered && <Icon svg={addIcon} size={14} className={styles.plus} />}
    </button>
  );
}

export default memo(DiagramNode);
