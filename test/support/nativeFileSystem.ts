// A stand-in for @dr.pogodin/react-native-fs over a temporary directory.
import { existsSync, mkdirSync, mkdtempSync, promises as fs } from 'node:fs';
import { tmpdir } from 'node:os';

const rootDirectory = mkdtempSync(`${tmpdir()}/rondel-native-`);
export const DocumentDirectoryPath = `${rootDirectory}/documents`;
export const CachesDirectoryPath = `${rootDirectory}/caches`;

beforeEach(() => {
  mkdirSync(DocumentDirectoryPath, { recursive: true });
  mkdirSync(CachesDirectoryPath);
});
afterEach(() => fs.rm(rootDirectory, { recursive: true }));

export const parsePath = (uri: string) => uri.replace('file://', '');

export const exists = async (path: string) => existsSync(path);
export const mkdir = (path: string) => fs.mkdir(path, { recursive: true });
export const moveFile = (source: string, target: string) => fs.rename(parsePath(source), target);
export const unlink = (path: string) => fs.rm(parsePath(path), { recursive: true });
export const read = async (path: string, length: number, position: number, encoding: 'base64') =>
  (await fs.readFile(parsePath(path))).toString(encoding, position, position + length);
export const { readdir, readFile, stat, writeFile } = fs;
export const downloadFile = jest.fn();
