import libraryIcon from '@material-design-icons/svg/filled/library_music.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Slider from '../../components/Slider';
import useCanWrite from '../../hooks/useCanWrite';
import useLevelControl from '../../hooks/useLevelControl';
import useValue from '../../hooks/useValue';
import {describeChannel, parseChannelId} from '../../utils/channels';
import {formatDb} from '../../utils/format';
import EffectPicker from './EffectPicker';
import styles from './ProcessorHeader.module.css';

function describeSource(t, source) {
  if (source === 'off') {
    return t('notFed');
  }
  const {section, number} = parseChannelId(source);
  const name =
    section === 'dirs' ? t('dirBus', {number}) : describeChannel(source).label;
  return t('fedBy', {source: name});
}

/** The processor's patch name, its return level and the button that changes its effect. */
export default function ProcessorHeader({processor, catalog}) {
  const {t} = useTranslation('effects');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const canWrite = useCanWrite();
  const returnId = `fxReturns.${processor.number}`;
  const source = useValue(`${returnId}.source`);
  const returnLevel = useLevelControl(returnId);
  const details = [
    processor.label,
    processor.algorithm?.name,
    source && describeSource(t, source),
  ];

  return (
    <Card className={styles.header} style={{borderColor: processor.colour}}>
      <div className={styles.patch}>
        <h2 className="truncate">{processor.patchName}</h2>
        <p>{details.filter(Boolean).join(' · ')}</p>
      </div>
      {!returnLevel.isAbsent && (
        <Slider
          label={t('returnLevel')}
          control={returnLevel}
          format={formatDb}
          colour={processor.colour}
          className={styles.level}
        />
      )}
      <Button
        variant="primary"
        icon={libraryIcon}
        disabled={!canWrite}
        className={styles.change}
        onClick={() => setIsPickerOpen(true)}>
        {t('change')}
      </Button>
      {isPickerOpen && (
        <EffectPicker
          processorNumber={processor.number}
          catalog={catalog}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
