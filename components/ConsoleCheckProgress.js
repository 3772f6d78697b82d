import {useTranslation} from 'react-i18next';
import AppText from './AppText';
import Card from './Card';
import List from './List';
import ListRow from './ListRow';
import Notice from './Notice';
import ProgressBar from './ProgressBar';
import StateMark from './StateMark';

const STEP_ICONS = {
  identity: 'badge',
  replyTime: 'timer',
  fader: 'tune',
  pan: 'swap-horiz',
  mute: 'volume-off',
};
const STEP_MARKS = {passed: 'passed', unsupported: 'inactive'};

/** @param {{check: import('../api/ownerApi').Schemas['ConsoleCheck']}} props */
export default function ConsoleCheckProgress({check}) {
  const {t} = useTranslation();
  const {steps, corruptMessageCount, capturedMessageCount} = check;
  const waitingSteps = steps.filter(step => step.state === 'waiting');
  const currentStep = waitingSteps[0];
  const resultKey = corruptMessageCount > 0 ? 'damaged' : 'passed';
  const promptKey = `check.prompts.${currentStep?.id ?? resultKey}`;

  function describeStep({id, state, detail}) {
    if (id === 'replyTime' && check.replyTimeMs !== null) {
      return t('time.milliseconds', {value: Math.round(check.replyTimeMs)});
    }
    return detail || t(`check.states.${state}`);
  }

  function getMark(step) {
    return step === currentStep ? 'pending' : STEP_MARKS[step.state];
  }

  return (
    <>
      <Card>
        <AppText variant="heading" aria-live="polite">
          {t(`${promptKey}.title`)}
        </AppText>
        <AppText tone="neutral">{t(`${promptKey}.message`)}</AppText>
        <ProgressBar
          label={t('check.title')}
          progress={1 - waitingSteps.length / steps.length}
        />
      </Card>
      <List>
        {steps.map(step => (
          <ListRow
            key={step.id}
            icon={STEP_ICONS[step.id]}
            title={t(`check.steps.${step.id}`)}
            detail={describeStep(step)}
            accessory={getMark(step) && <StateMark state={getMark(step)} />}
          />
        ))}
      </List>
      <Notice
        tone={corruptMessageCount > 0 ? 'warning' : 'neutral'}
        message={t('check.capture', {
          count: capturedMessageCount,
          corruptMessageCount,
        })}
      />
    </>
  );
}
