// Replaces @dr.pogodin/react-native-fs with real files in a temporary directory.
// Where Android and iOS differ, it follows the stricter one.
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

const containerDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "sheaf-fs-"));

export const CachesDirectoryPath = path.join(containerDirectory, "Caches");
export const DocumentDirectoryPath = path.join(containerDirectory, "Documents");

export const { stat } = fs.promises;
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

export async function unlink(filePath: string) {
  fs.rmSync(filePath, { recursive: true });
}

afterEach(() => {
  fs.rmSync(containerDirectory, { recursive: true, force: true });
});
