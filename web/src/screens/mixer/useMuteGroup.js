import useControl from '../../hooks/useControl';
import useValue from '../../hooks/useValue';
import {t} from './text';

/** Returns a mute group's on/off `control`, its `customName`, and the `name` to show. */
export default function useMuteGroup(number) {
  const customName = useValue(`muteGroups.${number}.name`);
  const control = useControl(`muteGroups.${number}.on`);
  return {
    control,
    customName,
    name: customName || t('muteGroups.defaultName', {number}),
  };
}
