import closeIcon from '@material-design-icons/svg/filled/close.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Link} from 'wouter';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import useProfile, {findParameter} from '../../hooks/useProfile';
import {parseChannelId} from '../../utils/channels';
import ConnectionList from './ConnectionList';
import DiagramGuide from './DiagramGuide';
import InsertSheet from './InsertSheet';
import styles from './SelectionBar.module.css';
import SourceSheet from './SourceSheet';
import {useIsSynced} from './useRoutingQuery';

/** Says what the selected node is connected to, and opens its sheets. Its height is fixed, so the diagram never moves. */
export default function SelectionBar({
  graph,
  selectedId,
  sources,
  hasOffers,
  isTracing,
  onSelect,
}) {
  const {t} = useTranslation('routing');
  const profile = useProfile();
  const isSynced = useIsSynced();
  const [openSheet, setOpenSheet] = useState('');

  if (!selectedId) {
    return <DiagramGuide graph={graph} isTracing={isTracing} />;
  }

  const {name} = graph.nodes[selectedId];
  const {section, number} = parseChannelId(selectedId);
  const hasInserts =
    graph.nodes['fxReturns.1'] &&
    findParameter(profile, `${selectedId}.inserts.1`);
  const modeHint =
    section === 'outputs' && graph.outputMode
      ? t(`selection.${graph.outputMode}`)
      : '';
  const sheetProps = {
    graph,
    nodeId: selectedId,
    onClose: () => setOpenSheet(''),
  };

  return (
    <section aria-label={t('selection.label')} className={styles.bar}>
      <div className={styles.heading} aria-live="polite">
        <h2 className="truncate">{name}</h2>
        <p className={styles.hint}>
          {hasOffers ? t('selection.tapSource') : modeHint}
        </p>
      </div>
      <div className={styles.lists}>
        {['from', 'to'].map(direction => (
          <ConnectionList
            key={`${selectedId} ${direction}`}
            graph={graph}
            nodeId={selectedId}
            direction={direction}
            isShownEmpty={direction === 'from' && sources.length > 0}
            isReadOnly={isTracing}
            onSelect={onSelect}
          />
        ))}
      </div>
      <div className={styles.actions}>
        {!isTracing && sources.length > 0 && (
          <Button disabled={!isSynced} onClick={() => setOpenSheet('sources')}>
            {t('selection.sources')}
          </Button>
        )}
        {!isTracing && hasInserts && (
          <Button disabled={!isSynced} onClick={() => setOpenSheet('inserts')}>
            {t('selection.inserts')}
          </Button>
        )}
        {section === 'aux' && (
          <Button as={Link} href={`/mixer/inputs/1?bus=${number}`}>
            {t('selection.sends')}
          </Button>
        )}
        <IconButton
          variant="plain"
          icon={closeIcon}
          label={t('selection.clear')}
          onClick={() => onSelect()}
        />
      </div>
      {openSheet === 'sources' && (
        <SourceSheet sources={sources} {...sheetProps} />
      )}
      {openSheet === 'inserts' && <InsertSheet {...sheetProps} />}
    </section>
  );
}
