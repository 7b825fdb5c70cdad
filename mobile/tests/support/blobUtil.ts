import { once } from 'node:events';
import { get } from 'node:http';

/** The phone's file system, by path. */
export const deviceFiles = new Map();

const fs = {
  dirs: { CacheDir: '/cache', DocumentDir: '/documents' },
  df: async () => ({ free: 2 ** 30 }),
  exists: async (path) => deviceFiles.has(path),
  mkdir: async () => {},
  ls: async (directory) =>
    [...deviceFiles.keys()]
      .filter((path) => path.startsWith(`${directory}/`))
      .map((path) => path.slice(directory.length + 1)),
  stat: async (path) => ({ size: deviceFiles.get(path).length }),
  unlink: async (path) => void deviceFiles.delete(path),
  async mv(sourcePath, targetPath) {
    deviceFiles.set(targetPath, deviceFiles.get(sourcePath));
    deviceFiles.delete(sourcePath);
  },
};

/** Like the native module, it writes whatever arrives to `path`, error pages included. */
async function downloadToPath(url, headers, path) {
  const [response] = await once(get(url, { headers }), 'response');
  response.setEncoding('latin1');
  deviceFiles.set(path, '');
  for await (const chunk of response) deviceFiles.set(path, deviceFiles.get(path) + chunk);
  return {
    info: () => ({ status: response.statusCode, headers: response.headers }),
    json: async () => JSON.parse(Buffer.from(deviceFiles.get(path), 'latin1').toString()),
  };
}

/** Stands in for react-native-blob-util. */
export const blobUtil = {
  fs,
  ios: { excludeFromBackupKey: async () => {} },
  config: ({ path }) => ({
    fetch(_method, url, headers) {
      const task = downloadToPath(url, headers, path);
      return Object.assign(task, { progress: () => task, cancel: () => {} });
    },
  }),
};
