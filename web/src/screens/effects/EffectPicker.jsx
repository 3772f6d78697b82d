import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Tabs from '../../components/Tabs';
import TextField from '../../components/TextField';
import useMediaQuery, {SHORT_SCREEN} from '../../hooks/useMediaQuery';
import BottomSheet from '../../modals/BottomSheet';
import request from '../../store/request';
import styles from './EffectPicker.module.css';
import OptionList from './OptionList';
import {listOptions, parsePatchNumber} from './pickerOptions';

function listActions(catalog, processorNumber) {
  return [
    'selectPreset',
    catalog.algorithmProcessors.includes(processorNumber) && 'selectAlgorithm',
    catalog.userPatchCount > 0 && 'selectUserPatch',
  ].filter(Boolean);
}

/** Chooses a preset, an algorithm or a user patch, and says what loading it replaces. */
export default function EffectPicker({processorNumber, catalog, onClose}) {
  const {t} = useTranslation('effects');
  const isShort = useMediaQuery(SHORT_SCREEN);
  const [action, setAction] = useState('selectPreset');
  const [text, setText] = useState('');
  const [option, setOption] = useState(null);
  const [isLoading, setIsLoading] = useState(false);

  const options = listOptions(action, catalog);
  const isByNumber = options.length === 0;
  const patchCount =
    action === 'selectPreset' ? catalog.presetCount : catalog.userPatchCount;
  const number = isByNumber
    ? parsePatchNumber(text, patchCount)
    : option?.number;
  const range = {max: patchCount - 1};
  const consequence = option?.algorithm.disablesNextProcessor
    ? 'picker.disablesNext'
    : 'picker.replaces';

  function changeAction(newAction) {
    setAction(newAction);
    setText('');
    setOption(null);
  }

  async function loadSelection() {
    setIsLoading(true);
    const result = await request('effect', {
      action,
      processor: processorNumber,
      number,
    });
    setIsLoading(false);
    if (!result.error) {
      onClose();
    }
  }

  return (
    <BottomSheet
      isWide={isShort}
      title={t('picker.title', {number: processorNumber})}
      onClose={onClose}
      footer={
        <div className={styles.footer}>
          <p aria-live="polite">
            {t(number === undefined ? 'picker.choose' : consequence, {
              number: processorNumber,
              next: processorNumber + 1,
            })}
          </p>
          <Button
            isPill
            variant="primary"
            disabled={number === undefined || isLoading}
            onClick={loadSelection}>
            {isLoading
              ? t('picker.loading')
              : t(option ? 'picker.loadNamed' : 'picker.load', {
                  name: option?.name,
                })}
          </Button>
        </div>
      }>
      <div className={styles.filters}>
        <Tabs
          label={t('picker.kinds')}
          tabs={listActions(catalog, processorNumber).map(id => ({
            id,
            label: t(`picker.${id}`),
          }))}
          selectedId={action}
          onSelect={changeAction}
        />
        {isByNumber ? (
          <TextField
            label={t('picker.patchNumber')}
            inputMode="numeric"
            value={text}
            hint={t('picker.patchRange', range)}
            error={
              text && number === undefined && t('picker.patchOutOfRange', range)
            }
            onChange={setText}
          />
        ) : (
          <TextField
            label={t('picker.search')}
            type="search"
            placeholder={t('picker.searchHint')}
            value={text}
            onChange={setText}
          />
        )}
      </div>
      {!isByNumber && (
        <OptionList
          processorNumber={processorNumber}
          options={options}
          query={text}
          selectedNumber={number}
          onSelect={setOption}
        />
      )}
    </BottomSheet>
  );
}
