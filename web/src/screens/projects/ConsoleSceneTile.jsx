import labelIcon from '@material-design-icons/svg/filled/edit.svg?raw';
import recallIcon from '@material-design-icons/svg/filled/play_arrow.svg?raw';
import storeIcon from '@material-design-icons/svg/filled/save.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import useCanWrite from '../../hooks/useCanWrite';
import useValue from '../../hooks/useValue';
import MenuSheet from '../../modals/MenuSheet';
import NamePromptSheet from '../../modals/NamePromptSheet';
import request, {showFailure} from '../../store/request';
import {emitEvent} from '../../store/session';
import {askConfirmation, showToast} from '../../store/useNoticeStore';
import classNames from '../../utils/classNames';
import {formatSceneNumber} from './consoleSceneNumbers';
import StoreStepsSheet from './StoreStepsSheet';
import styles from './ConsoleScenes.module.css';

/** One console scene, with its recall, its guided store and its label. `number` counts from 1. */
export default function ConsoleSceneTile({number, sceneCount}) {
  const {t} = useTranslation('projects');
  const path = `consoleScenes.${number}.label`;
  const label = useValue(path);
  const canWrite = useCanWrite();
  const [openSheet, setOpenSheet] = useState();
  const closeSheet = () => setOpenSheet(undefined);
  const variables = {number: formatSceneNumber(number, sceneCount), label};
  const name = t(label ? 'console.labelledName' : 'console.name', variables);

  function confirmRecall({musicianNames, isRunning}) {
    const names = musicianNames.join(', ');
    const sentences = [
      t('console.recallMessage'),
      names && t('console.recallMusicians', {names}),
      isRunning && t('console.recallPlayback'),
    ];
    return askConfirmation({
      title: t('console.recallTitle', variables),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('scenes.recall'),
    });
  }

  async function recallScene() {
    const payload = {action: 'recallConsole', number};
    const question = await emitEvent('scene', payload);
    if (question.error !== 'confirmation_required') {
      showFailure(question);
    } else if (await confirmRecall(question)) {
      const result = await request('scene', {...payload, isConfirmed: true});
      if (!result.error) {
        showToast(t('console.recalled', variables));
      }
    }
  }

  const menuItems = [
    {
      label: t('scenes.recall'),
      icon: recallIcon,
      isDisabled: !canWrite,
      onClick: recallScene,
    },
    {
      label: t('console.store'),
      icon: storeIcon,
      onClick: () => setOpenSheet('steps'),
    },
    {
      label: t('console.editLabel'),
      icon: labelIcon,
      onClick: () => setOpenSheet('label'),
    },
  ];
  return (
    <>
      <button
        type="button"
        aria-label={name}
        className={classNames(styles.tile, label && styles.labelled)}
        onClick={() => setOpenSheet('menu')}>
        <strong className={styles.number}>{variables.number}</strong>
        <span className={classNames(styles.label, 'truncate')}>{label}</span>
      </button>
      {openSheet === 'menu' && (
        <MenuSheet title={name} items={menuItems} onClose={closeSheet} />
      )}
      {openSheet === 'steps' && (
        <StoreStepsSheet
          number={number}
          sceneCount={sceneCount}
          onDone={() => setOpenSheet('label')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'label' && (
        <NamePromptSheet
          isOptional
          title={t('console.labelTitle', variables)}
          label={t('console.label')}
          initialName={label}
          onSubmit={text => request('set', {path, v: text}, {isSilent: true})}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
