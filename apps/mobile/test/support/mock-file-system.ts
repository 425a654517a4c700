import { vi } from 'vitest';

/** An in-memory substitute for react-native-fs. `files` maps an absolute path to its content. */
export function createMockFileSystem() {
  const files = new Map();
  const listTree = (rootPath) => [...files.keys()].filter((path) => `${path}/`.startsWith(`${rootPath}/`));

  async function copyFile(sourcePath, destinationPath) {
    // As on iOS, the destination must not exist.
    if (!files.has(sourcePath) || files.has(destinationPath)) {
      throw new Error(`Cannot copy sourcePath=${sourcePath} to destinationPath=${destinationPath}`);
    }
    files.set(destinationPath, files.get(sourcePath));
  }

  async function unlink(rootPath) {
    if (listTree(rootPath).length === 0) {
      throw new Error(`No file at rootPath=${rootPath}`);
    }
    listTree(rootPath).forEach((path) => files.delete(path));
  }

  return {
    files,
    CachesDirectoryPath: '/cache',
    DocumentDirectoryPath: '/files',
    ExternalCachesDirectoryPath: '/external-cache',
    ExternalDirectoryPath: '/external',
    copyFile,
    unlink,
    moveFile: (sourcePath, destinationPath) => copyFile(sourcePath, destinationPath).then(() => unlink(sourcePath)),
    exists: async (path) => listTree(path).length > 0,
    mkdir: async () => undefined,
    readdir: async (rootPath) => listTree(rootPath).map((path) => path.slice(rootPath.length + 1)),
    downloadFile: vi.fn(),
    getFSInfo: vi.fn(async () => ({ freeSpace: 1024 ** 3 })),
  };
}
