import {useMemo} from 'react';
import useControl from '../hooks/useControl';
import useProfile from '../hooks/useProfile';
import {formatWithUnit} from '../utils/format';
import {createParameterScale} from '../utils/scales';
import Slider from './Slider';

/** A `Slider` for the console parameter at `path`. It renders nothing if the console lacks it. */
export default function ParameterSlider({path, ...sliderProps}) {
  const control = useControl(path);
  const {parameter} = control;
  const tables = useProfile()?.tables;
  const scale = useMemo(
    () => parameter && createParameterScale(parameter, tables),
    [parameter, tables],
  );

  if (!scale) {
    return null;
  }
  return (
    <Slider
      control={control}
      scale={scale}
      format={value => formatWithUnit(value, parameter.unit)}
      {...sliderProps}
    />
  );
}
