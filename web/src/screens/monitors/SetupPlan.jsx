import {useTranslation} from 'react-i18next';
import {describeChannel, parseChannelId} from '../../utils/channels';
import {formatBuses, formatJack, formatOutputs} from '../../utils/headphones';
import styles from './SetupSheet.module.css';

/** Names an output's source, or the pair at the start of a path such as `auxPairs.3.linked`. */
function formatSource(t, source) {
  const {section, number} = parseChannelId(source);
  const [first, second] = [number * 2 - 1, number * 2];
  return section === 'auxPairs'
    ? formatBuses([first, second])
    : t(`setup.sources.${section}`, {first, second});
}

function describeChange(t, {path, from, to}) {
  const [section, instance] = path.split('.');
  switch (section) {
    case 'auxPairs':
      return t(to ? 'setup.link' : 'setup.unlink', {
        bus: formatSource(t, path),
      });
    case 'aux':
      return t('setup.preFader', {bus: formatBuses([instance])});
    case 'outputs':
      return t('setup.output', {
        bus: formatSource(t, to),
        jack: formatJack(instance),
        source: formatSource(t, from),
      });
    default:
      return t('setup.soloMuteType');
  }
}

/** The result of `previewSetup`: where each musician plugs in, and what changes on the console. */
export default function SetupPlan({plan}) {
  const {t} = useTranslation('monitors');
  const {mixes, changes, loweredSendCount, mutedChannelIds} = plan;
  const mutedNames = mutedChannelIds.map(id => describeChannel(id).name);
  return (
    <div className={styles.columns}>
      <section className={styles.section}>
        <h3 className="caption">{t('setup.connections')}</h3>
        <ul>
          {mixes.map(({buses, output}, index) => (
            <li key={buses[0]} className={styles.mix}>
              <span className={styles.number}>{index + 1}</span>
              <strong>{formatOutputs([output])}</strong>
              <span className={styles.hint}>{formatBuses(buses)}</span>
            </li>
          ))}
        </ul>
        {mixes.length > 1 && mixes[0].buses.length === 1 && (
          <p className={styles.hint}>{t('setup.monoHint')}</p>
        )}
      </section>
      <section className={styles.section}>
        <h3 className="caption">{t('setup.changes')}</h3>
        {changes.length === 0 && <p>{t('setup.noChanges')}</p>}
        <ul className={styles.changes}>
          {loweredSendCount > 0 && (
            <li>{t('setup.lowered', {count: loweredSendCount})}</li>
          )}
          {changes.map(change => (
            <li key={change.path}>{describeChange(t, change)}</li>
          ))}
        </ul>
        {mutedNames.length > 0 && (
          <p className={styles.warning}>
            {t('setup.mutedChannels', {
              names: [...new Set(mutedNames)].join(', '),
            })}
          </p>
        )}
      </section>
    </div>
  );
}
