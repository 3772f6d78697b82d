import {MAX_BACKUP_BYTES} from '../assets/constants/bridge';
import BridgeError from '../utils/BridgeError';
import {buildFileName} from '../utils/fileNames';

/** @typedef {import('../api/ownerApi').Schemas['BackupSummary']} BackupSummary */
/** @typedef {import('./expoFiles').FileEntry} FileEntry */

const MANUAL_BACKUP_PREFIX = 'longthrow-backup';
const HTTP_OK = 200;

/**
 * Creates, lists and restores backup files. `files` streams each one between
 * storage and the server, so its content never enters JavaScript.
 *
 * @param {ReturnType<import('./bridgeController').createBridgeController>} bridge
 * @param {ReturnType<import('./expoFiles').createExpoFiles>} files
 */
export function createBackups(bridge, files) {
  // The server writes its automatic backups into the same directory.
  const directory = `${files.dataDirectory}/backups`;

  async function upload(path, file) {
    if (file.size > MAX_BACKUP_BYTES) {
      throw new BridgeError(
        'backup_too_large',
        `file size ${file.size} exceeds ${MAX_BACKUP_BYTES} bytes`,
      );
    }
    const request = bridge.api.buildRequest(path);
    const response = await files.upload(request, file.uri).catch(error => {
      throw new BridgeError('upload_failed', error.message);
    });
    const body = JSON.parse(response.body);
    if (response.status !== HTTP_OK) {
      throw new BridgeError(body.code, body.message);
    }
    return body;
  }

  return {
    /** @returns {Promise<(FileEntry & {isAutomatic: boolean})[]>} Newest first. */
    async list() {
      const entries = await files.list(directory);
      return entries
        .filter(({name}) => name.endsWith('.json'))
        .map(entry => ({
          ...entry,
          isAutomatic: !entry.name.startsWith(MANUAL_BACKUP_PREFIX),
        }))
        .sort((first, second) => second.modifiedAt - first.modifiedAt);
    },

    /** @returns {Promise<FileEntry>} */
    async create() {
      const {keepAwake} = bridge.store.getState().settings;
      const request = bridge.api.buildRequest(`/backup?keepAwake=${keepAwake}`);
      const uri = `${directory}/${buildFileName(MANUAL_BACKUP_PREFIX)}`;
      return files.download(request, uri).catch(error => {
        throw new BridgeError('backup_failed', error.message);
      });
    },

    /** @returns {Promise<BackupSummary>} What `file` holds; nothing changes. */
    preview: file => upload('/restore/preview', file),

    /**
     * Replaces the server's data with `file`, then applies its settings. The
     * PIN stays as it is. A setting that cannot be applied, such as a port in
     * use, does not undo the restore: its error is returned.
     *
     * @returns {Promise<{summary: BackupSummary, settingsError: Error|null}>}
     */
    async restore(file) {
      const summary = await upload('/restore', file);
      try {
        await bridge.setKeepAwake(summary.settings.keepAwake);
        await bridge.setPort(summary.settings.port);
        return {summary, settingsError: null};
      } catch (settingsError) {
        return {summary, settingsError};
      }
    },
  };
}
