import {getDocumentAsync} from 'expo-document-picker';
import {Directory, File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';

/**
 * @typedef {object} FileEntry
 * @property {string} name
 * @property {string} uri
 * @property {number} size In bytes.
 * @property {number} modifiedAt In milliseconds since the epoch.
 */

const JSON_MIME_TYPE = 'application/json';

function toEntry({name, uri, size, lastModified}) {
  return {name, uri, size, modifiedAt: lastModified};
}

function getDirectoryUri(parent, name) {
  return new Directory(parent, name).uri.replace(/\/$/, '');
}

/** The phone's files. Transfers run natively; directory URIs have no trailing slash. */
export function createExpoFiles() {
  return {
    dataDirectory: getDirectoryUri(Paths.document, 'server'),
    cacheDirectory: getDirectoryUri(Paths.cache, 'reports'),

    /** @returns {Promise<FileEntry[]>} Empty if the directory does not exist. */
    async list(directoryUri) {
      const directory = new Directory(directoryUri);
      const entries = directory.exists ? directory.list() : [];
      return entries.filter(entry => entry instanceof File).map(toEntry);
    },

    /** @returns {Promise<FileEntry>} The file, which appears only once it is complete. */
    async download({url, headers}, uri) {
      const file = new File(uri);
      const partialFile = new File(`${uri}.part`);
      file.parentDirectory.create({intermediates: true, idempotent: true});
      try {
        await File.downloadFileAsync(url, partialFile, {headers});
        await partialFile.move(file);
      } catch (error) {
        if (partialFile.exists) {
          partialFile.delete();
        }
        throw error;
      }
      return toEntry(file);
    },

    /** @returns {Promise<{status: number, body: string}>} The response to a POST of the raw file. */
    upload: ({url, headers}, uri) => new File(uri).upload(url, {headers}),

    async remove(uri) {
      new File(uri).delete();
    },

    /**
     * Offers every file type, because providers label JSON inconsistently.
     *
     * @returns {Promise<FileEntry|null>} Null if the user cancels.
     */
    async pick() {
      const {canceled, assets} = await getDocumentAsync();
      return canceled ? null : toEntry(assets[0]);
    },

    share: uri => shareAsync(uri, {mimeType: JSON_MIME_TYPE}),
  };
}
