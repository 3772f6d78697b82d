import linkOffIcon from '@material-design-icons/svg/filled/link_off.svg?raw';
import {useTranslation} from 'react-i18next';
import IconButton from '../../components/IconButton';
import useProfile from '../../hooks/useProfile';
import {getUnpatchedValue} from './edges';
import styles from './SelectionBar.module.css';
import {useIsSynced} from './useRoutingQuery';
import writePatch from './writePatch';

const EDGE_ENDS = {
  from: {near: 'destinationId', far: 'sourceId'},
  to: {near: 'sourceId', far: 'destinationId'},
};

/** The nodes that `nodeId` is fed 'from' or goes 'to', as `direction` says. Each can be selected or unpatched. */
export default function ConnectionList({
  graph,
  nodeId,
  direction,
  isShownEmpty,
  isReadOnly,
  onSelect,
}) {
  const {t} = useTranslation('routing');
  const profile = useProfile();
  const isSynced = useIsSynced();
  const {near, far} = EDGE_ENDS[direction];
  const edges = graph.edges.filter(edge => edge[near] === nodeId);

  function renderConnection(edge) {
    const node = graph.nodes[edge[far]];
    const unpatchedValue = getUnpatchedValue(profile, edge.path);
    return (
      <li key={`${edge.path} ${edge[far]}`} className={styles.connection}>
        <button
          type="button"
          className={styles.target}
          style={{'--node-colour': node.colour}}
          onClick={() => onSelect(edge[far])}>
          {t('selection.connection', {name: node.name, context: edge.kind})}
        </button>
        {!isReadOnly && unpatchedValue !== undefined && (
          <IconButton
            variant="plain"
            icon={linkOffIcon}
            label={t('selection.unpatch', {
              name: graph.nodes[edge.sourceId].name,
              destination: graph.nodes[edge.destinationId].name,
            })}
            disabled={!isSynced}
            onClick={() => writePatch(edge.path, unpatchedValue)}
          />
        )}
      </li>
    );
  }

  if (edges.length === 0 && !isShownEmpty) {
    return null;
  }
  return (
    <div className={styles.connections}>
      <span className="caption">{t(`selection.${direction}`)}</span>
      <ul aria-label={t(`selection.${direction}`)}>
        {edges.map(renderConnection)}
        {edges.length === 0 && (
          <li className={styles.hint}>{t('selection.nothing')}</li>
        )}
      </ul>
    </div>
  );
}
