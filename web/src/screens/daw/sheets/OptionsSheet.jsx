import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Slider from '../../../components/Slider';
import useControl from '../../../hooks/useControl';
import useMediaQuery from '../../../hooks/useMediaQuery';
import useProfile from '../../../hooks/useProfile';
import BottomSheet from '../../../modals/BottomSheet';
import {formatDb} from '../../../utils/format';
import {createLevelScale} from '../../../utils/scales';
import {getPreRollSeconds, setPreRollSeconds} from '../actions';
import {SHORTCUTS} from '../useDawShortcuts';
import ChoiceField from './ChoiceField';
import styles from './sheets.module.css';
import SongFormatFields from './SongFormatFields';

const PRE_ROLL_CHOICES = [0, 2, 4, 8, 16];

function ParameterChoice({path, ...fieldProps}) {
  const {t} = useTranslation('daw');
  const control = useControl(path);
  if (control.isAbsent) {
    return null;
  }
  return (
    <ChoiceField
      tabs={control.parameter.choices.map(id => ({
        id,
        label: t(`options.choices.${id}`),
      }))}
      selectedId={control.value}
      isDisabled={control.isDisabled}
      onSelect={control.set}
      {...fieldProps}
    />
  );
}

function MetronomeLevel() {
  const {t} = useTranslation('daw');
  const {levelTableDb} = useProfile();
  const scale = useMemo(() => createLevelScale(levelTableDb), [levelTableDb]);
  const control = useControl('metronome.levelDb', {
    parameterPath: 'metronome.level',
  });
  if (control.isAbsent) {
    return null;
  }
  return (
    <Slider
      label={t('options.metronomeLevel')}
      control={control}
      scale={scale}
      format={formatDb}
    />
  );
}

function PreRollChoice() {
  const {t} = useTranslation('daw');
  const [seconds, setSeconds] = useState(getPreRollSeconds);

  function choosePreRoll(newSeconds) {
    setPreRollSeconds(newSeconds);
    setSeconds(newSeconds);
  }

  return (
    <ChoiceField
      label={t('options.preRoll')}
      tabs={PRE_ROLL_CHOICES.map(id => ({
        id,
        label: t('options.seconds', {count: id}),
      }))}
      selectedId={seconds}
      onSelect={choosePreRoll}
    />
  );
}

/** The metronome, record monitor, pre-roll and song format, and on a laptop the shortcuts. */
export default function OptionsSheet({onClose}) {
  const {t} = useTranslation('daw');
  const hasKeyboard = useMediaQuery('(hover: hover)');
  return (
    <BottomSheet title={t('options.title')} onClose={onClose}>
      <div className={styles.stack}>
        <SongFormatFields />
        <ParameterChoice
          path="metronome.output"
          label={t('options.metronome')}
        />
        <ParameterChoice
          path="metronome.mode"
          label={t('options.metronomeMode')}
        />
        <MetronomeLevel />
        <ParameterChoice
          path="options.recordMonitor"
          label={t('options.recordMonitor')}
          hint={t('options.recordMonitorHint')}
        />
        <PreRollChoice />
        {hasKeyboard && (
          <div>
            <p className="caption">{t('shortcuts.title')}</p>
            <ul className={styles.shortcuts}>
              {SHORTCUTS.map(({command, label}) => (
                <li key={command}>
                  <kbd>{label}</kbd> {t(`shortcuts.${command}`)}
                </li>
              ))}
            </ul>
          </div>
        )}
      </div>
    </BottomSheet>
  );
}
