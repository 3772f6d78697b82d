import {buildFileName} from '../../../../utils/fileNames';
import {getToken} from '../../store/session';

/** Safari reads the file only once the user has accepted its download prompt. */
const URL_LIFETIME_MS = 60_000;

/** Saves a backup among the browser's downloads, and rejects unless the whole file arrived. */
export default async function downloadBackup() {
  const response = await fetch('/api/v1/backup', {
    headers: {Authorization: `Bearer ${getToken('engineer')}`},
  });
  if (!response.ok) {
    throw new Error(`GET /backup answered status ${response.status}`);
  }
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob());
  link.download = buildFileName('longthrow-backup');
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
}
