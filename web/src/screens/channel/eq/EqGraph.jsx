import {memo, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import LoadingState from '../../../components/LoadingState';
import useCanWrite from '../../../hooks/useCanWrite';
import {formatSigned} from '../../../utils/format';
import {listNumbers} from '../../../utils/numbers';
import styles from '../graph/Graph.module.css';
import GraphGrid from '../graph/GraphGrid';
import PlotLayer from '../graph/PlotLayer';
import usePlotArea from '../graph/usePlotArea';
import {buildCurvePath, createEqAxes} from './eqCurve';
import EqPoint from './EqPoint';
import useEq from './useEq';
import {usePinchQ} from './useQInput';

const POINT_COUNT = 160;
const GAIN_TICKS_DB = [-15, -10, -5, 0, 5, 10, 15];
const FREQUENCY_TICKS_HZ = [10, 100, 1000, 10000]
  .flatMap(decade => listNumbers(9).map(factor => factor * decade))
  .filter(frequencyHz => frequencyHz >= 20 && frequencyHz <= 20000);

function formatFrequencyTick(frequencyHz) {
  if (!/^[125]/.test(String(frequencyHz))) {
    return undefined;
  }
  return frequencyHz < 1000 ? frequencyHz : `${frequencyHz / 1000}k`;
}

const EqGrid = memo(function EqGrid({area, axes}) {
  return (
    <GraphGrid
      area={area}
      xTicks={FREQUENCY_TICKS_HZ.map(frequencyHz => ({
        position: axes.toX(frequencyHz),
        label: formatFrequencyTick(frequencyHz),
      }))}
      yTicks={GAIN_TICKS_DB.map(gainDb => ({
        position: axes.toY(gainDb),
        label: formatSigned(gainDb),
        isMajor: gainDb === 0,
      }))}
    />
  );
});

/** The area between one filter's own response and 0 dB. */
const FilterArea = memo(function FilterArea({axes, isSelected, ...filter}) {
  return (
    <path
      d={`${buildCurvePath([filter], axes, POINT_COUNT)}V${axes.toY(0)}H0Z`}
      fill={filter.colour}
      fillOpacity={isSelected ? 0.28 : 0.12}
    />
  );
});

/** A channel's frequency response, with a draggable point for each band and for the filter. */
export default function EqGraph({channelId, selectedId, onSelect}) {
  const {t} = useTranslation('channel');
  const ref = useRef(null);
  const canWrite = useCanWrite();
  const area = usePlotArea(ref);
  const axes = useMemo(() => area && createEqAxes(area), [area]);
  const {filters, isBypassed} = useEq(channelId);
  const shownFilters = filters?.filter(filter => filter.type !== 'off');
  const selected = shownFilters?.find(filter => filter.id === selectedId);
  const {pinchRef, pinchHandlers} = usePinchQ(
    canWrite && selected?.q && `${selected.path}.q`,
  );

  return (
    <div ref={ref} className={styles.graph} {...pinchHandlers}>
      {!filters && <LoadingState />}
      {filters && area && (
        <>
          <EqGrid area={area} axes={axes} />
          <PlotLayer area={area} label={t('eq.graph')}>
            {!isBypassed &&
              shownFilters.map(filter => (
                <FilterArea
                  key={filter.id}
                  axes={axes}
                  isSelected={filter === selected}
                  {...filter}
                />
              ))}
            <path
              d={buildCurvePath(filters, axes, POINT_COUNT)}
              className={isBypassed ? styles.inactiveCurve : styles.curve}
            />
          </PlotLayer>
          {isBypassed && <p className={styles.status}>{t('eq.bypassed')}</p>}
          {shownFilters.map(filter => (
            <EqPoint
              key={filter.id}
              axes={axes}
              isSelected={filter === selected}
              pinchRef={pinchRef}
              onSelect={onSelect}
              {...filter}
            />
          ))}
        </>
      )}
    </div>
  );
}
