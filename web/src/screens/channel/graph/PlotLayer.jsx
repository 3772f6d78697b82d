import styles from './Graph.module.css';

/** An image named `label` that clips its SVG `children`, drawn in the graph's pixels, to `area`. */
export default function PlotLayer({area, label, children}) {
  const {left, top, width, height} = area;
  return (
    <svg
      role="img"
      aria-label={label}
      viewBox={`${left} ${top} ${width} ${height}`}
      className={styles.plot}
      style={area}>
      {children}
    </svg>
  );
}
