import {useTranslation} from 'react-i18next';
import classNames from '../../utils/classNames';
import ChoiceRow from './ChoiceRow';
import SafeChannelsButton from './SafeChannelsButton';
import {MIX_SCOPES, PROJECT_SCOPES} from './usePreview';
import shared from './Projects.module.css';
import styles from './RecallChoices.module.css';

/** The switches of a recall, each with what it changes, and what the recall skips. */
export default function RecallChoices({preview, choices, isProject, onChange}) {
  const {t} = useTranslation('projects');
  const {scopes} = choices;
  const {otherModelName, musicianNames, missingMarkerCount, skipped} = preview;
  const addsMarkers = choices.includesMarkers && missingMarkerCount > 0;
  const changesSound = scopes.some(scope => preview.scopes[scope]);
  const skipNotes = Object.entries(skipped)
    .filter(([, skip]) => skip.scopes.some(scope => scopes.includes(scope)))
    .map(([reason, skip]) =>
      t(`skipped.${reason}`, {
        count: skip.count,
        scopes: skip.scopes.map(scope => t(`scopes.${scope}`)).join(', '),
      }),
    );
  const notes = [
    otherModelName && t('recall.otherModel', {model: otherModelName}),
    !changesSound && !addsMarkers && t('recall.nothingChanges'),
    ...skipNotes,
  ].filter(Boolean);

  function renderScope(scope) {
    const others = scopes.filter(other => other !== scope);
    const {count = 0, changes} = preview.scopes[scope] ?? {};
    return (
      <ChoiceRow
        key={scope}
        label={t(`scopes.${scope}`)}
        detail={t('recall.changes', {count})}
        changes={changes}
        changeCount={count}
        isOn={scopes.includes(scope)}
        onChange={isOn =>
          onChange({scopes: isOn ? [...others, scope] : others})
        }
      />
    );
  }

  function renderOption(name, key, variables) {
    return (
      <ChoiceRow
        label={t(`recall.${key}`)}
        detail={t(`recall.${key}Detail`, variables)}
        isOn={choices[name]}
        onChange={isOn => onChange({[name]: isOn})}
      />
    );
  }

  const optionalRows = {
    scopes: isProject,
    claimedBuses: musicianNames.length > 0,
    unverifiedMutes: choices.includesUnverifiedMutes || skipped.unverifiedMute,
  };
  return (
    <>
      {notes.length > 0 && <p className={styles.notes}>{notes.join(' ')}</p>}
      {MIX_SCOPES.map(renderScope)}
      {missingMarkerCount > 0 &&
        renderOption('includesMarkers', 'markers', {count: missingMarkerCount})}
      {Object.values(optionalRows).some(Boolean) && (
        <h3 className={classNames('caption', styles.heading)}>
          {t('recall.separate')}
        </h3>
      )}
      {optionalRows.scopes && PROJECT_SCOPES.map(renderScope)}
      {optionalRows.claimedBuses &&
        renderOption('includesClaimedBuses', 'claimedBuses', {
          names: musicianNames.join(', '),
        })}
      {optionalRows.unverifiedMutes &&
        renderOption('includesUnverifiedMutes', 'unverifiedMutes')}
      <div className={styles.footer}>
        <SafeChannelsButton />
        {isProject && <p className={shared.hint}>{t('recall.neverArms')}</p>}
      </div>
    </>
  );
}
