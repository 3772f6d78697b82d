import fs from 'node:fs';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';

/** The `FileEntry` of the file at `uri`, which here is a path. */
export function getFileEntry(uri) {
  const {size, mtimeMs} = fs.statSync(uri);
  return {name: path.basename(uri), uri, size, modifiedAt: mtimeMs};
}

/** Stands in for services/expoFiles.js, below `rootDirectory`. */
export function createNodeFiles(rootDirectory, http) {
  return {
    dataDirectory: path.join(rootDirectory, 'server'),
    cacheDirectory: path.join(rootDirectory, 'reports'),

    async list(directory) {
      const names = fs.existsSync(directory) ? fs.readdirSync(directory) : [];
      return names.map(name => getFileEntry(path.join(directory, name)));
    },

    async download({url, headers}, uri) {
      const {data} = await http.get(url, {headers, responseType: 'stream'});
      fs.mkdirSync(path.dirname(uri), {recursive: true});
      await pipeline(data, fs.createWriteStream(uri));
      return getFileEntry(uri);
    },

    async upload({url, headers}, uri) {
      const {status, data} = await http.post(url, fs.createReadStream(uri), {
        headers,
        responseType: 'text',
        validateStatus: null,
      });
      return {status, body: data};
    },

    async share() {},
  };
}
