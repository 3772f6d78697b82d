import Switch from '../../components/Switch';
import useControl from '../../hooks/useControl';

/** A `Switch` for the boolean at `path`. It renders nothing if the console lacks it. */
export default function PathSwitch({path, ...switchProps}) {
  const control = useControl(path);
  if (control.isAbsent) {
    return null;
  }
  return (
    <Switch
      isOn={control.value}
      isDisabled={control.isDisabled}
      onChange={control.set}
      {...switchProps}
    />
  );
}
