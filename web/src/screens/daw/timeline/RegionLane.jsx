import classNames from '../../../utils/classNames';
import styles from './Region.module.css';
import RegionHandle from './RegionHandle';
import Span from './Span';

/** The lane in which a region is dragged, by either end or as a whole. */
export default function RegionLane({region, markers}) {
  const handleProps = {region, markers};
  return (
    <div className={styles.lane}>
      {region.range && (
        <Span
          range={region.range}
          className={classNames(
            styles.region,
            styles[region.id],
            region.isOn && styles.on,
          )}>
          <RegionHandle {...handleProps} part="move" />
          <RegionHandle {...handleProps} part="start" />
          <RegionHandle {...handleProps} part="end" />
        </Span>
      )}
    </div>
  );
}
