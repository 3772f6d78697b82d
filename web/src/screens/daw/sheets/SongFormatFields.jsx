import {useTranslation} from 'react-i18next';
import useCanWrite from '../../../hooks/useCanWrite';
import useProfile, {findParameter} from '../../../hooks/useProfile';
import useValues from '../../../hooks/useValues';
import {sendAction} from '../actions';
import ChoiceField from './ChoiceField';

const SAMPLE_RATES = [32000, 44100, 48000];
const FRAME_RATES = ['24', '25', '29D', '29N', '30'];
const PATHS = [
  'transport.sampleRate',
  'transport.frameRate',
  'transport.needsSampleRate',
];

/** Asks for the rates that this console does not report; it shows nothing for one that does. */
export default function SongFormatFields() {
  const {t} = useTranslation('daw');
  const profile = useProfile();
  const canWrite = useCanWrite();
  const [sampleRate, frameRate, needsSampleRate] = useValues(PATHS);

  if (findParameter(profile, 'sync.frameRate')) {
    return null;
  }
  return (
    <>
      {needsSampleRate && (
        <ChoiceField
          label={t('options.sampleRate')}
          tabs={SAMPLE_RATES.map(id => ({
            id,
            label: t('options.kilohertz', {rate: id / 1000}),
          }))}
          selectedId={sampleRate}
          isDisabled={!canWrite}
          onSelect={rate => sendAction('stateFormat', {sampleRate: rate})}
        />
      )}
      <ChoiceField
        label={t('options.frameRate')}
        hint={t('options.formatHint', {model: profile.name})}
        tabs={FRAME_RATES.map(id => ({id, label: id}))}
        selectedId={frameRate}
        isDisabled={!canWrite}
        onSelect={rate => sendAction('stateFormat', {frameRate: rate})}
      />
    </>
  );
}
