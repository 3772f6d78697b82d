import sendIcon from '@material-design-icons/svg/filled/upload.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import useCanWrite from '../../hooks/useCanWrite';
import useValue from '../../hooks/useValue';
import request from '../../store/request';
import {askConfirmation} from '../../store/useNoticeStore';
import useSessionStore from '../../store/useSessionStore';
import NewProjectSheet from './NewProjectSheet';
import RecallSheet from './RecallSheet';
import styles from './OpenProjectCard.module.css';
import shared from './Projects.module.css';

/** Asks which side wins while the open project and the console disagree. */
export default function ProjectDecision({projectName, mixState}) {
  const {t} = useTranslation('projects');
  const unsentParts = useValue('project.unsentParts') ?? [];
  const songName = useSessionStore(state => state.status?.songName);
  const isRecalling = useValue('recall')?.state === 'running';
  const isDisabled = !useCanWrite() || isRecalling;
  const [openSheet, setOpenSheet] = useState();
  const closeSheet = () => setOpenSheet(undefined);
  const parts = unsentParts.map(part => t(`parts.${part}`)).join(', ');

  async function keepConsole() {
    const sentences = [t('open.keepMessage', {name: projectName, parts})];
    if (unsentParts.includes('mix')) {
      sentences.push(t('open.keepMixMessage'));
    }
    const isConfirmed = await askConfirmation({
      title: t('open.keepTitle'),
      message: sentences.join(' '),
      confirmLabel: t('open.keepConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      request('project', {action: 'keepConsole'});
    }
  }

  if (unsentParts.length === 0) {
    return null;
  }
  return (
    <div className={styles.decision}>
      <p>
        {mixState === 'following'
          ? t('open.unsent', {parts})
          : t(`open.${mixState}`, {
              songName,
              context: songName ? undefined : 'unnamed',
            })}
      </p>
      <div className={shared.buttons}>
        <Button
          variant="primary"
          icon={sendIcon}
          disabled={isDisabled}
          onClick={() => setOpenSheet('send')}>
          {t('open.send')}
        </Button>
        <Button disabled={isDisabled} onClick={keepConsole}>
          {t('open.keep')}
        </Button>
        {mixState === 'otherSong' && (
          <Button onClick={() => setOpenSheet('create')}>
            {t('list.newForSong')}
          </Button>
        )}
      </div>
      {openSheet === 'send' && (
        <RecallSheet
          title={t('recall.sendTitle', {name: projectName})}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'create' && <NewProjectSheet onClose={closeSheet} />}
    </div>
  );
}
