import {useTranslation} from 'react-i18next';
import AppText from '../components/AppText';
import Card from '../components/Card';
import ConsoleCheckProgress from '../components/ConsoleCheckProgress';
import CablingDrawing from '../components/drawings/CablingDrawing';
import ErrorNotice from '../components/ErrorNotice';
import Notice from '../components/Notice';
import PillButton from '../components/PillButton';
import QueryFallback from '../components/QueryFallback';
import Screen from '../components/Screen';
import ServerProblem from '../components/ServerProblem';
import StepList from '../components/StepList';
import {useAction} from '../hooks/useAction';
import {useConsoleCheck} from '../hooks/useConsoleCheck';
import {useServerStage} from '../hooks/useServerStage';
import {useBridgeState, useServices} from '../hooks/useServices';

/** A guided, read-only test of the console, and its report. */
export default function ConsoleCheck() {
  const {t} = useTranslation();
  const {shareConsoleCheckReport} = useServices();
  const stage = useServerStage();
  // A console that does not answer can still be checked: its capture shows why.
  const hasInterface = useBridgeState(
    state => state.usb.status === 'connected',
  );
  const {query, start} = useConsoleCheck();
  const share = useAction(shareConsoleCheckReport);
  const header = {title: t('check.title'), hasBackButton: true};

  if (stage !== 'running') {
    return <ServerProblem stage={stage} {...header} />;
  }

  const isRunning = Boolean(query.data?.isRunning);
  const footer = (
    <>
      <ErrorNotice error={start.error ?? share.error} />
      {isRunning && (
        <PillButton
          label={t('check.share')}
          icon="share"
          isPending={share.isPending}
          onPress={share.run}
        />
      )}
      <PillButton
        label={t(isRunning ? 'check.restart' : 'check.start')}
        variant={isRunning ? 'secondary' : 'primary'}
        isDisabled={!hasInterface}
        isPending={start.isPending}
        onPress={start.run}
      />
    </>
  );

  return (
    <Screen footer={footer} {...header}>
      {!hasInterface && (
        <Notice tone="warning" message={t('check.needsInterface')} />
      )}
      {query.error && <QueryFallback query={query} />}
      {isRunning ? (
        <ConsoleCheckProgress check={query.data} />
      ) : (
        <>
          <Card>
            <CablingDrawing />
            <AppText isCentered>{t('check.introduction')}</AppText>
          </Card>
          <StepList stepsKey="check.outline" />
        </>
      )}
    </Screen>
  );
}
