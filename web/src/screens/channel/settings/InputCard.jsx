import {useTranslation} from 'react-i18next';
import Card from '../../../components/Card';
import ParameterSlider from '../../../components/ParameterSlider';
import useChannel from '../../../hooks/useChannel';
import {useParameter} from '../../../hooks/useProfile';
import PathSwitch from '../PathSwitch';

/** The attenuator and the phase, on the channels that have them. */
export default function InputCard({channelId}) {
  const {t} = useTranslation('channel');
  const {colour} = useChannel(channelId);
  const attenuatorPath = `${channelId}.attenuatorDb`;
  if (!useParameter(attenuatorPath)) {
    return null;
  }
  return (
    <Card title={t('input.title')}>
      <ParameterSlider
        path={attenuatorPath}
        label={t('input.attenuator')}
        colour={colour}
      />
      <PathSwitch path={`${channelId}.phaseInverted`} label={t('input.phase')}>
        {t('input.phase')}
      </PathSwitch>
    </Card>
  );
}
