import {useTranslation} from 'react-i18next';
import useMediaQuery, {NARROW_SCREEN} from '../../hooks/useMediaQuery';
import useProfile from '../../hooks/useProfile';
import classNames from '../../utils/classNames';
import styles from './SelectionBar.module.css';

const WIRE_KINDS = ['patch', 'send', 'insert'];

/** Stands in the selection bar while nothing is selected: how to patch, what the wires mean, and what limits this console. */
export default function DiagramGuide({graph, isTracing}) {
  const {t} = useTranslation('routing');
  const profile = useProfile();
  const isNarrow = useMediaQuery(NARROW_SCREEN);
  const hasOutputs = graph.columns.some(column => column.id === 'outputs');
  const limit = hasOutputs ? graph.outputMode : 'noJacks';
  const mode = isTracing ? 'trace' : 'patch';

  return (
    <section className={classNames(styles.bar, styles.guide)}>
      <div>
        <h2>{t(`guide.${mode}.title`, {context: limit})}</h2>
        <p className={limit ? styles.limit : styles.hint}>
          {limit
            ? t(`guide.${limit}`, {model: profile.name})
            : t(`guide.${mode}.message`)}
        </p>
        {isNarrow && <p className={styles.hint}>{t('guide.swipe')}</p>}
      </div>
      <ul className={styles.legend}>
        {WIRE_KINDS.map(kind => (
          <li key={kind} className={styles[kind]}>
            {t(`guide.wires.${kind}`)}
          </li>
        ))}
      </ul>
    </section>
  );
}
