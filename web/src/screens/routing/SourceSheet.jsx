import {useTranslation} from 'react-i18next';
import Chip from '../../components/Chip';
import useProfile from '../../hooks/useProfile';
import BottomSheet from '../../modals/BottomSheet';
import {getValue} from '../../store/pathStore';
import describeNode from './describeNode';
import {getUnpatchedValue, listSourceNodeIds, OFF} from './edges';
import styles from './Sheets.module.css';
import writePatch from './writePatch';

/** Lists the legal `sources` of `nodeId` by column. A press patches a source, or unpatches a patched one. */
export default function SourceSheet({graph, nodeId, sources, onClose}) {
  const {t} = useTranslation('routing');
  const profile = useProfile();
  const takesOneSource = sources.every(({path}) => path === sources[0].path);

  async function toggleSource({path, value}) {
    const isPatched = getValue(path) === value;
    const newValue = isPatched ? getUnpatchedValue(profile, path) : value;
    if ((await writePatch(path, newValue ?? value)) && takesOneSource) {
      onClose();
    }
  }

  function renderSource(source) {
    const {name, colour} = describeNode(source.sourceId);
    const current = getValue(source.path);
    const isOnAnotherTrack =
      source.path.endsWith('.recordTrack') && ![OFF, nodeId].includes(current);
    return (
      <Chip
        key={source.sourceId}
        title={name}
        detail={
          isOnAnotherTrack &&
          graph.nodes[current] &&
          t('sources.movesFrom', {name: graph.nodes[current].name})
        }
        colour={colour}
        isPressed={current === source.value}
        onClick={() => toggleSource(source)}
      />
    );
  }

  function renderColumn(column) {
    const nodeIds = column.rows.flat();
    const columnSources = sources.filter(source =>
      nodeIds.includes(listSourceNodeIds(source.sourceId)[0]),
    );
    return (
      columnSources.length > 0 && (
        <section key={column.id} className={styles.section}>
          <h3 className="caption">{t(`columns.${column.id}`)}</h3>
          <div className={styles.sources}>
            {columnSources.map(renderSource)}
          </div>
        </section>
      )
    );
  }

  return (
    <BottomSheet
      isWide
      title={t('sources.title', {name: graph.nodes[nodeId].name})}
      onClose={onClose}>
      {nodeId.startsWith('inputs.') && (
        <p className={styles.note}>{t('sources.pairs')}</p>
      )}
      {graph.columns.map(renderColumn)}
    </BottomSheet>
  );
}
