import downloadIcon from '@material-design-icons/svg/filled/download.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import {showToast} from '../../store/useNoticeStore';
import downloadBackup from './downloadBackup';
import shared from './Projects.module.css';

/** Downloads a backup, and says what no backup holds. */
export default function BackupCard() {
  const {t} = useTranslation('projects');
  const [isDownloading, setIsDownloading] = useState(false);

  async function startDownload() {
    setIsDownloading(true);
    try {
      await downloadBackup();
    } catch {
      showToast(t('backup.failed'), {isError: true});
    }
    setIsDownloading(false);
  }

  return (
    <Card title={t('backup.title')}>
      <p className={shared.hint}>{t('backup.message')}</p>
      <p className={shared.paragraph}>{t('backup.noAudio')}</p>
      <div className={shared.buttons}>
        <Button
          icon={downloadIcon}
          disabled={isDownloading}
          onClick={startDownload}>
          {t(isDownloading ? 'backup.downloading' : 'backup.download')}
        </Button>
      </div>
    </Card>
  );
}
