import {useTranslation} from 'react-i18next';
import useControl from '../../hooks/useControl';
import useValue from '../../hooks/useValue';

/** Returns a mute group's on/off `control`, its `customName`, and the `name` to show. */
export default function useMuteGroup(number) {
  const {t} = useTranslation('mixer');
  const customName = useValue(`muteGroups.${number}.name`);
  const control = useControl(`muteGroups.${number}.on`);
  return {
    control,
    customName,
    name: customName || t('muteGroups.defaultName', {number}),
  };
}
