import useRangeInput from '../hooks/useRangeInput';
import classNames from '../utils/classNames';
import styles from './SliderTrack.module.css';

/**
 * A horizontal slider without a caption; see `useRangeInput` for its props. A
 * vertical swipe on it scrolls the list. It fills from `originValue`, else from
 * `resetValue`, else from the left.
 */
export default function SliderTrack({
  colour,
  originValue,
  className,
  children,
  ...inputOptions
}) {
  const {control, scale, resetValue} = inputOptions;
  const {inputProps, travelRef, fraction, isDragging} = useRangeInput({
    ...inputOptions,
    axis: 'x',
  });
  const origin =
    scale.toPosition(originValue ?? resetValue ?? scale.min) /
    (scale.maxPosition || 1);

  return (
    <div
      {...inputProps}
      className={classNames(
        styles.slider,
        isDragging && styles.dragging,
        control.value === undefined && styles.unknown,
        className,
      )}
      style={{'--slider-colour': colour}}>
      {children}
      <div ref={travelRef} className={styles.travel}>
        <div
          className={styles.fill}
          style={{
            transform: `translateX(${Math.min(origin, fraction) * 100}%) scaleX(${Math.abs(fraction - origin)})`,
          }}
        />
        <div className={styles.handle} style={{left: `${fraction * 100}%`}} />
      </div>
    </div>
  );
}
