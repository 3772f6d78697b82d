import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import Slider from '../../components/Slider';
import Switch from '../../components/Switch';
import {createParameterScale} from '../../utils/scales';
import ChoiceControl from './ChoiceControl';
import styles from './ChoiceControl.module.css';
import {formatEffectValue} from './effectBlocks';
import useEffectControl from './useEffectControl';

/** The switch, choice or slider of one effect parameter. */
export default function EffectControl({processorNumber, parameter, tables}) {
  const {t} = useTranslation('effects');
  const control = useEffectControl(processorNumber, parameter);
  const scale = useMemo(
    () => createParameterScale(parameter, tables),
    [parameter, tables],
  );

  if (parameter.kind === 'switch') {
    return (
      <Switch
        label={parameter.name}
        isOn={control.value}
        isDisabled={control.isDisabled}
        className={styles.row}
        onChange={control.set}>
        <span className={styles.caption}>{parameter.field}</span>
      </Switch>
    );
  }
  if (parameter.kind === 'choice') {
    return <ChoiceControl parameter={parameter} control={control} />;
  }
  return (
    <Slider
      label={parameter.name}
      caption={parameter.field}
      control={control}
      scale={scale}
      format={value => formatEffectValue(value, parameter, t('thru'))}
      colour="var(--control-colour)"
      resetValue={parameter.unit === 'pan' ? 0 : undefined}
    />
  );
}
