// Replaces @dr.pogodin/react-native-fs with real files in a temporary directory.
// Where Android and iOS differ, it follows the stricter one.
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

const containerDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "sheaf-fs-"));

export const CachesDirectoryPath = path.join(containerDirectory, "Caches");
export const DocumentDirectoryPath = path.join(containerDirectory, "Documents");
export const TemporaryDirectoryPath = path.join(containerDirectory, "tmp/");

export const { copyFile, readFile, stat } = fs.promises;
export const appendFile = jest.fn(fs.promises.appendFile);
export const writeFile = jest.fn(fs.promises.writeFile);

export const mkdir = jest.fn(async (directoryPath: string) => {
  fs.mkdirSync(directoryPath, { recursive: true });
});

export async function exists(filePath: string) {
  return fs.existsSync(filePath);
}

export async function moveFile(sourcePath: string, destinationPath: string) {
  if (fs.existsSync(destinationPath)) {
    throw new Error(`destinationPath exists: ${destinationPath}`);
  }
  fs.renameSync(sourcePath, destinationPath);
}

export async function read(
  filePath: string,
  length: number,
  position: number,
  encoding: BufferEncoding
) {
  return fs
    .readFileSync(filePath)
    .toString(encoding, position, position + length);
}

export async function write(
  filePath: string,
  content: string,
  position: number,
  encoding: BufferEncoding
) {
  const descriptor = fs.openSync(
    filePath,
    fs.existsSync(filePath) ? "r+" : "w"
  );
  fs.writeSync(descriptor, content, position, encoding);
  fs.closeSync(descriptor);
}

export async function readDir(directoryPath: string) {
  return fs.readdirSync(directoryPath).map(name => {
    const { size, mtime } = fs.statSync(path.join(directoryPath, name));
    return { name, size, mtime };
  });
}

export async function touch(filePath: string, mtime: Date) {
  fs.utimesSync(filePath, mtime, mtime);
}

export async function unlink(filePath: string) {
  fs.rmSync(filePath, { recursive: true });
}

afterEach(() => {
  fs.rmSync(containerDirectory, { recursive: true, force: true });
});
