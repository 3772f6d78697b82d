import editIcon from '@material-design-icons/svg/filled/edit.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import ListRow from '../../../components/ListRow';
import useCanWrite from '../../../hooks/useCanWrite';
import useValues from '../../../hooks/useValues';
import request from '../../../store/request';
import {askConfirmation} from '../../../store/useNoticeStore';
import {sendAction} from '../actions';
import {convertToSeconds, formatTime} from '../time';
import ConsoleNameSheet from './ConsoleNameSheet';
import styles from './sheets.module.css';

/** Locator `number`, which the console's panel shows as `label`. A tap goes there, and calls `onRecalled`. */
export default function LocatorRow({number, label, onRecalled}) {
  const {t} = useTranslation('daw');
  const namePath = `locators.${number}.name`;
  const [time, name, sampleRate] = useValues([
    `locators.${number}.time`,
    namePath,
    'transport.sampleRate',
  ]);
  const canWrite = useCanWrite();
  const [isRenaming, setIsRenaming] = useState(false);
  const title = name || t('locators.unnamed', {label});
  const isSet = time > 0 || Boolean(name);

  function describeTime() {
    const seconds = convertToSeconds(time, sampleRate);
    if (time === 0 && !isSet) {
      return t('locators.empty');
    }
    return seconds === undefined
      ? t('markers.timeUnknown')
      : formatTime(seconds);
  }

  async function recallLocator() {
    if (!(await sendAction('recallLocator', {number})).error) {
      onRecalled();
    }
  }

  async function storeLocator() {
    const question = {
      title: t('locators.replaceTitle', {name: title}),
      message: t('locators.replaceMessage'),
      confirmLabel: t('locators.replaceConfirm'),
    };
    if (!isSet || (await askConfirmation(question))) {
      await sendAction('storeLocator', {number});
    }
  }

  const renameItem = {
    label: t('actions.rename'),
    icon: editIcon,
    onClick: () => setIsRenaming(true),
  };
  return (
    <>
      <ListRow
        title={title}
        subtitle={describeTime()}
        leading={<span className={styles.locatorNumber}>{label}</span>}
        trailing={
          <Button
            aria-label={t('locators.setNamed', {name: title})}
            disabled={!canWrite}
            onClick={storeLocator}>
            {t('locators.set')}
          </Button>
        }
        isDisabled={!canWrite || !isSet}
        menuItems={name === undefined ? [] : [renameItem]}
        onClick={recallLocator}
      />
      {isRenaming && (
        <ConsoleNameSheet
          title={t('locators.renameTitle')}
          initialName={name}
          onSubmit={v => request('set', {path: namePath, v}, {isSilent: true})}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
