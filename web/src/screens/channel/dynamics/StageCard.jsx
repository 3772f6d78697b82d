import {useTranslation} from 'react-i18next';
import Card from '../../../components/Card';
import ParameterSlider from '../../../components/ParameterSlider';
import {useParameter} from '../../../hooks/useProfile';
import useValue from '../../../hooks/useValue';
import {createLinearScale} from '../../../utils/scales';
import Hint from '../Hint';
import PathSwitch from '../PathSwitch';
import styles from './DynamicsTab.module.css';
import {getGainLimit, STAGE_COLOURS} from './stages';
import {formatRatio} from './transferCurve';

/** The sliders of the compressor or of the expander, which has no gain. */
export default function StageCard({channelId, stageId}) {
  const {t} = useTranslation('channel');
  const path = `${channelId}.dyn.${stageId}`;
  const stageName = t(`dynamics.modes.${stageId}`);
  const hasAutoGain = useValue(`${path}.autoGain`);
  const gain = useParameter(`${path}.gainDb`);
  const sliderProps = {
    thresholdDb: {},
    ratio: {format: formatRatio},
    attackMs: {},
    releaseMs: {},
    gainDb: gain && {
      scale: createLinearScale(
        gain.min,
        Math.min(gain.max, getGainLimit(hasAutoGain)),
        gain.step,
      ),
    },
  };

  return (
    <Card
      title={stageName}
      action={
        <PathSwitch
          path={`${path}.autoGain`}
          label={t('dynamics.autoGain')}
          className={styles.autoGain}>
          {t('dynamics.autoGain')}
        </PathSwitch>
      }>
      <div className={styles.sliders}>
        {Object.entries(sliderProps).map(([field, props]) => (
          <ParameterSlider
            key={field}
            path={`${path}.${field}`}
            label={t('dynamics.control', {
              stage: stageName,
              control: t(`dynamics.${field}`).toLowerCase(),
            })}
            caption={t(`dynamics.${field}`)}
            colour={STAGE_COLOURS[stageId]}
            {...props}
          />
        ))}
      </div>
      {hasAutoGain && <Hint>{t('dynamics.autoGainHint')}</Hint>}
    </Card>
  );
}
