import {memo, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import useCanWrite from '../../../hooks/useCanWrite';
import {setValues} from '../../../store/gesture';
import {clamp} from '../../../utils/numbers';
import GraphHandle from '../graph/GraphHandle';
import {GRAPH_RANGE_DB} from './eqCurve';
import createResponse from './filterResponse';
import {useWheelQ} from './useQInput';

/** The point of one of `useEq`'s filters. The console's filter has no gain: its point rides on its curve. */
export default memo(function EqPoint({
  axes,
  isSelected,
  pinchRef,
  onSelect,
  ...filter
}) {
  const {t} = useTranslation('channel');
  const ref = useRef(null);
  const canWrite = useCanWrite();
  const {id, path, freqHz, gainDb, q} = filter;
  const hasGain = gainDb !== undefined;
  const label = useMemo(
    () => t('eq.point', {name: t(`eq.names.${id}`)}),
    [t, id],
  );
  useWheelQ(ref, canWrite && q && `${path}.q`);

  const x = axes.toX(freqHz);
  const y = axes.toY(
    gainDb ??
      clamp(createResponse(filter)(freqHz), -GRAPH_RANGE_DB, GRAPH_RANGE_DB),
  );

  function mapToValues(deltaX, deltaY) {
    const values = {[`${path}.freqHz`]: axes.toFrequency(x + deltaX)};
    if (hasGain) {
      values[`${path}.gainDb`] = axes.toGain(y + deltaY);
    }
    return values;
  }

  return (
    <GraphHandle
      ref={ref}
      label={label}
      x={x}
      y={y}
      colour={filter.colour}
      isSelected={isSelected}
      isHollow={!filter.isOn}
      isPausedRef={pinchRef}
      mapToValues={mapToValues}
      onSelect={() => onSelect(id)}
      onDoubleTap={() => hasGain && setValues({[`${path}.gainDb`]: 0})}>
      {filter.number ?? t('eq.filterMark')}
    </GraphHandle>
  );
});
