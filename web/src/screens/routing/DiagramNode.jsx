import addIcon from '@material-design-icons/svg/filled/add.svg?raw';
import {memo} from 'react';
import Icon from '../../components/Icon';
import classNames from '../../utils/classNames';
import i18next from '../../utils/i18n';
import styles from './Diagram.module.css';

function getLabel(name, emphasis, destination) {
  if (destination) {
    return i18next.t('routing:diagram.offer', {name, destination});
  }
  return emphasis === 'onPath'
    ? i18next.t('routing:diagram.onPath', {name})
    : name;
}

/**
 * One node's button. `emphasis` is 'selected', 'onPath', 'offPath' or undefined;
 * `offeredTo` names the destination to which a press would patch it.
 */
function DiagramNode({nodeId, node, box, emphasis, offeredTo, isTabStop}) {
  const {left, top, width, height} = box;
  return (
    <button
      type="button"
      data-node-id={nodeId}
      aria-label={getLabel(node.name, emphasis, offeredTo)}
      aria-pressed={emphasis === 'selected'}
      title={node.name}
      tabIndex={isTabStop ? 0 : -1}
      className={classNames(
        styles.node,
        styles[emphasis],
        offeredTo && styles.offered,
      )}
      style={{left, top, width, height, '--node-colour': node.colour}}>
      <strong className="truncate">{node.title}</strong>
      {node.caption && <span className="truncate">{node.caption}</span>}
      {offeredTo && <Icon svg={addIcon} size={14} className={styles.plus} />}
    </button>
  );
}

export default memo(DiagramNode);
