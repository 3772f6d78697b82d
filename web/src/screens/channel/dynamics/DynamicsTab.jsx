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

/** Says so while a channel of the other section has taken this one's dynamics away. */
function UnavailableNotice({channelId}) {
  const {t} = useTranslation('channel');
  const {section} = parseChannelId(channelId);
  const otherId = useValue('bothModeChannelIds')?.find(
    id => parseChannelId(id).section !== section,
  );
  if (!otherId) {
    return null;
  }
  return (
    <Notice icon={warningIcon} tone="warning">
      {t('dynamics.unavailable', describeChannel(otherId))}
    </Notice>
  );
}

/** The compressor and the expander. */
export default function DynamicsTab({channelId}) {
  const {t} = useTranslation('channel');
  const mode = useControl(`${channelId}.dyn.mode`);
  const stageIds = listStageIds(mode.value ?? 'comp');

  return (
    <div className={styles.dynamics}>
      <GraphCard
        channelId={channelId}
        part="dyn"
        className={styles.graphCard}
        actions={
          <PathSwitch
            path={`${channelId}.dyn.on`}
            label={t('dynamics.switch')}
            className={styles.power}>
            {t('dynamics.switch')}
          </PathSwitch>
        }>
        <TransferGraph channelId={channelId} mode={mode.value} />
      </GraphCard>
      <div
        className={classNames(
          styles.controls,
          stageIds.length > 1 && styles.dense,
        )}>
        <UnavailableNotice channelId={channelId} />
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
