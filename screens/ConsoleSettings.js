import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../components/AppText';
import ErrorNotice from '../components/ErrorNotice';
import List from '../components/List';
import ListRow from '../components/ListRow';
import MessageCard from '../components/MessageCard';
import Notice from '../components/Notice';
import PillButton from '../components/PillButton';
import Screen from '../components/Screen';
import ServerProblem from '../components/ServerProblem';
import StateMark from '../components/StateMark';
import {useAction} from '../hooks/useAction';
import {useServerStage} from '../hooks/useServerStage';
import {
  useBridgeState,
  useConsoleStatus,
  useServices,
} from '../hooks/useServices';
import ConfirmModal from '../modals/ConfirmModal';
import {selectIsConsoleLinked} from '../store/selectors';

/** The groups of the list, in order, each with the mark of its rows. */
const STATE_MARKS = {
  wrong: 'attention',
  unknown: null,
  manual: null,
  correct: 'passed',
};

/** These may affect other gear, so each is a question of its own. */
const CONFIRMED_CONSENTS = ['transport', 'syncMode'];

function SettingGroup({state, settings}) {
  const {t} = useTranslation();
  const mark = STATE_MARKS[state];
  if (settings.length === 0) {
    return null;
  }
  return (
    <List label={t(`consoleSettings.groups.${state}`)}>
      {settings.map(setting => (
        <ListRow
          key={setting.id}
          title={setting.name}
          detail={t(`consoleSettings.details.${state}`, {...setting}).trim()}
          accessory={mark && <StateMark state={mark} />}
        />
      ))}
    </List>
  );
}

/** The console's MIDI and sync settings, and the consents that let the server fix them. */
export default function ConsoleSettings() {
  const {t} = useTranslation();
  const {bridge} = useServices();
  const stage = useServerStage();
  const consoleStatus = useConsoleStatus();
  const isLinked = useBridgeState(selectIsConsoleLinked);
  const [askedConsent, setAskedConsent] = useState(null);
  const fixSettings = consent =>
    bridge.update(api => api.fixConsoleSettings([consent]));
  const fixMidi = useAction(() => fixSettings('midi'));
  const withdraw = useAction(() => bridge.update(api => api.clearConsents()));
  const header = {title: t('consoleSettings.title'), hasBackButton: true};

  if (stage !== 'running') {
    return <ServerProblem stage={stage} {...header} />;
  }

  const {settings, consents} = consoleStatus;
  const countFixable = consent =>
    settings.filter(
      setting =>
        isLinked && setting.state === 'wrong' && setting.consent === consent,
    ).length;
  const openQuestions = CONFIRMED_CONSENTS.filter(countFixable);

  const footer = countFixable('midi') > 0 && (
    <>
      <ErrorNotice error={fixMidi.error} />
      <PillButton
        label={t('consoleSettings.fix', {count: countFixable('midi')})}
        isPending={fixMidi.isPending}
        onPress={fixMidi.run}
      />
    </>
  );

  return (
    <Screen footer={footer} {...header}>
      {settings.length === 0 && (
        <MessageCard icon="checklist" message={t('consoleSettings.empty')} />
      )}
      {settings.length > 0 && !isLinked && (
        <Notice tone="warning" message={t('errors.console_disconnected')} />
      )}
      {openQuestions.length > 0 && (
        <List label={t('consoleSettings.questions')}>
          {openQuestions.map(consent => (
            <ListRow
              key={consent}
              icon="help"
              iconTone="accent"
              title={t(`consents.${consent}.row`)}
              detail={t(`consents.${consent}.rowDetail`)}
              onPress={() => setAskedConsent(consent)}
            />
          ))}
        </List>
      )}
      {Object.keys(STATE_MARKS).map(state => (
        <SettingGroup
          key={state}
          state={state}
          settings={settings.filter(setting => setting.state === state)}
        />
      ))}
      {consents.length > 0 && (
        <>
          <AppText variant="caption">{t('consoleSettings.consented')}</AppText>
          <ErrorNotice error={withdraw.error} />
          <PillButton
            label={t('consoleSettings.withdraw')}
            variant="secondary"
            isPending={withdraw.isPending}
            onPress={withdraw.run}
          />
        </>
      )}
      {askedConsent && (
        <ConfirmModal
          textKey={`consents.${askedConsent}`}
          onConfirm={() => fixSettings(askedConsent)}
          onClose={() => setAskedConsent(null)}
        />
      )}
    </Screen>
  );
}
