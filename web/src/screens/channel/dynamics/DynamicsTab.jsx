import warningIcon from '@material-design-icons/svg/filled/warning.svg?raw';
import {useTranslation} from 'react-i18next';
import Notice from '../../../components/Notice';
import Tabs from '../../../components/Tabs';
import useControl from '../../../hooks/useControl';
import useValue from '../../../hooks/useValue';
import {describeChannel, parseChannelId} from '../../../utils/channels';
import classNames from '../../../utils/classNames';
import GraphCard from '../graph/GraphCard';
import PathSwitch from '../PathSwitch';
import styles from './DynamicsTab.module.css';
import StageCard from './StageCard';
import {listStageIds} from './stages';
import TransferGraph from './TransferGraph';

/** Returns the channel of the other section that has taken this one's dynamics away, if any. */
function useBlockingChannelId(channelId) {
  const {section} = parseChannelId(channelId);
  return useValue('bothModeChannelIds')?.find(
    id => parseChannelId(id).section !== section,
  );
}

/** The compressor and the expander. */
export default function DynamicsTab({channelId}) {
  const {t} = useTranslation('channel');
  const mode = useControl(`${channelId}.dyn.mode`);
  const blockingId = useBlockingChannelId(channelId);
  const isOn = useValue(`${channelId}.dyn.on`) && !blockingId;
  const stageIds = listStageIds(mode.value ?? 'comp');

  return (
    <div className={styles.dynamics}>
      <GraphCard
        channelId={channelId}
        part="dyn"
        actions={
          <PathSwitch
            path={`${channelId}.dyn.on`}
            label={t('dynamics.switch')}
            className={styles.power}>
            {t('dynamics.switch')}
          </PathSwitch>
        }>
        <TransferGraph channelId={channelId} mode={mode.value} isOn={isOn} />
      </GraphCard>
      <div
        className={classNames(
          styles.controls,
          stageIds.length > 1 && styles.dense,
        )}>
        {blockingId && (
          <Notice icon={warningIcon} tone="warning">
            {t('dynamics.unavailable', describeChannel(blockingId))}
          </Notice>
        )}
        <Tabs
          label={t('dynamics.mode')}
          tabs={mode.parameter.choices.map(id => ({
            id,
            label: t(`dynamics.modes.${id}`),
          }))}
          selectedId={mode.value}
          isDisabled={mode.isDisabled}
          onSelect={mode.set}
        />
        {stageIds.map(stageId => (
          <StageCard key={stageId} channelId={channelId} stageId={stageId} />
        ))}
      </div>
    </div>
  );
}
