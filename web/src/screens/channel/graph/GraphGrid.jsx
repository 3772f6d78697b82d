import styles from './Graph.module.css';

const LABEL_GAP = 8;

/** The lines and labels of a graph whose plot fills `area`. A tick is `{position, label?, isMajor?}`. */
export default function GraphGrid({area, xTicks, yTicks}) {
  const right = area.left + area.width;
  const bottom = area.top + area.height;
  return (
    <svg aria-hidden="true" className={styles.layer}>
      {xTicks.map(({position, label}) => (
        <g key={position}>
          <path
            d={`M${position} ${area.top}V${bottom}`}
            className={label ? styles.gridLine : styles.minorLine}
          />
          <text
            x={position}
            y={bottom + LABEL_GAP}
            dy="1em"
            textAnchor="middle"
            className={styles.tick}>
            {label}
          </text>
        </g>
      ))}
      {yTicks.map(({position, label, isMajor}) => (
        <g key={position}>
          <path
            d={`M${area.left} ${position}H${right}`}
            className={isMajor ? styles.majorLine : styles.gridLine}
          />
          <text
            x={area.left - LABEL_GAP}
            y={position}
            dy="0.35em"
            textAnchor="end"
            className={styles.tick}>
            {label}
          </text>
        </g>
      ))}
    </svg>
  );
}
