import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import LoadingState from '../../components/LoadingState';
import BottomSheet from '../../modals/BottomSheet';
import {getValue} from '../../store/pathStore';
import {OFF} from './edges';
import styles from './Sheets.module.css';
import {useLegalSources} from './useRoutingQuery';
import writePatch from './writePatch';

/** Offers each installed effect as an insert of `nodeId`, in the modes that the channel allows. */
export default function InsertSheet({graph, nodeId, onClose}) {
  const {t} = useTranslation('routing');
  const sources = useLegalSources(`${nodeId}.inserts`, graph);
  const effectIds = [...new Set(sources?.map(source => source.sourceId))];
  const {name, isLinked} = graph.nodes[nodeId];

  function renderEffect(effectId) {
    const effect = graph.nodes[effectId];
    const choices = sources.filter(source => source.sourceId === effectId);
    const {path} = choices[0];
    return (
      <section key={effectId} className={styles.section}>
        <h3 className={styles.effect}>
          {effect.title} <span>{effect.caption}</span>
        </h3>
        <div role="group" aria-label={effect.name} className={styles.modes}>
          {[OFF, ...choices.map(choice => choice.value)].map(mode => (
            <Button
              key={mode}
              isPressed={getValue(path) === mode}
              className={mode === OFF ? styles.offMode : styles.mode}
              onClick={() => writePatch(path, mode)}>
              {t(`insertModes.${mode}`)}
            </Button>
          ))}
        </div>
      </section>
    );
  }

  return (
    <BottomSheet title={t('inserts.title', {name})} onClose={onClose}>
      {nodeId !== 'master' && (
        <p className={styles.note}>
          {t(isLinked ? 'inserts.linked' : 'inserts.modes')}
        </p>
      )}
      {sources ? effectIds.map(renderEffect) : <LoadingState />}
    </BottomSheet>
  );
}
