import {useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import LoadingState from '../../../components/LoadingState';
import useValues from '../../../hooks/useValues';
import {formatSigned} from '../../../utils/format';
import {clamp, listNumbers} from '../../../utils/numbers';
import styles from '../graph/Graph.module.css';
import GraphGrid from '../graph/GraphGrid';
import GraphHandle from '../graph/GraphHandle';
import PlotLayer from '../graph/PlotLayer';
import usePlotArea from '../graph/usePlotArea';
import LiveLevel from './LiveLevel';
import {listStageIds, STAGE_COLOURS} from './stages';
import {buildTransferPath, createLevelAxes} from './transferCurve';
import listTransferPoints from './transferPoints';

const TICK_INTERVAL_DB = 10;
const MIN_LEVEL_DB = {comp: -60, exp: -80, both: -80};
const STAGE_FIELDS = ['thresholdDb', 'ratio', 'gainDb', 'autoGain'];

/** Returns the settings of the stages that `mode` uses, by stage id. */
function useStages(channelId, mode) {
  const stageIds = mode ? listStageIds(mode) : [];
  const values = useValues(
    stageIds.flatMap(id =>
      STAGE_FIELDS.map(field => `${channelId}.dyn.${id}.${field}`),
    ),
  );
  return Object.fromEntries(
    stageIds.map((id, index) => {
      const [thresholdDb, ratio, gainDb, hasAutoGain] = values.slice(
        index * STAGE_FIELDS.length,
      );
      return [id, {thresholdDb, ratio, gainDb, hasAutoGain}];
    }),
  );
}

function listTicks(minDb, toPosition) {
  return listNumbers(1 - minDb / TICK_INTERVAL_DB).map(number => {
    const levelDb = (1 - number) * TICK_INTERVAL_DB;
    return {position: toPosition(levelDb), label: formatSigned(levelDb)};
  });
}

function TransferPoint({channelId, point, axes, isOn}) {
  const {t} = useTranslation('channel');
  const {stageId, field} = point;
  return (
    <GraphHandle
      label={t('dynamics.point', {
        stage: t(`dynamics.modes.${stageId}`),
        control: t(`dynamics.${field}`).toLowerCase(),
      })}
      x={axes.toX(clamp(point.inputDb, axes.minDb, 0))}
      y={axes.toY(clamp(point.outputDb, axes.minDb, 0))}
      colour={STAGE_COLOURS[stageId]}
      isHollow={!isOn}
      mapToValues={(deltaX, deltaY) => ({
        [`${channelId}.dyn.${stageId}.${field}`]: point.computeValue(
          deltaX * axes.dbPerPixelX,
          deltaY * axes.dbPerPixelY,
        ),
      })}>
      {t(`dynamics.marks.${field}`)}
    </GraphHandle>
  );
}

/** Output against input level, with points for threshold, ratio and gain, and the live level. */
export default function TransferGraph({channelId, mode, isOn}) {
  const {t} = useTranslation('channel');
  const ref = useRef(null);
  const area = usePlotArea(ref);
  const stages = useStages(channelId, mode);
  const axes = useMemo(
    () => area && mode && createLevelAxes(area, MIN_LEVEL_DB[mode]),
    [area, mode],
  );
  const curve = axes && buildTransferPath(stages, axes);

  return (
    <div ref={ref} className={styles.graph}>
      {!mode && <LoadingState />}
      {axes && (
        <>
          <GraphGrid
            area={area}
            xTicks={listTicks(axes.minDb, axes.toX)}
            yTicks={listTicks(axes.minDb, axes.toY)}
          />
          <PlotLayer area={area} label={t('dynamics.graph')}>
            <path
              d={buildTransferPath({}, axes)}
              className={styles.majorLine}
            />
            {isOn && (
              <path
                d={`${curve}V${axes.toY(axes.minDb)}H0Z`}
                fill="var(--color-accent)"
                fillOpacity={0.07}
              />
            )}
            <path
              d={curve}
              className={isOn ? styles.curve : styles.inactiveCurve}
            />
          </PlotLayer>
          {!isOn && <p className={styles.status}>{t('dynamics.off')}</p>}
          {listTransferPoints(stages).map(point => (
            <TransferPoint
              key={`${point.stageId}.${point.field}`}
              channelId={channelId}
              point={point}
              axes={axes}
              isOn={isOn}
            />
          ))}
          <LiveLevel
            channelId={channelId}
            stages={isOn ? stages : {}}
            axes={axes}
          />
        </>
      )}
    </div>
  );
}
