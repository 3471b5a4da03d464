import mobilePackage from "../../apps/mobile/package.json";
import rootPackage from "../../package.json";
import { listProjectFiles, readProjectFile } from "./project-files";

test("iOS (the root package.json) and Android (the app's) read the same op-sqlite flags", () => {
  expect(mobilePackage["op-sqlite"]).toEqual(rootPackage["op-sqlite"]);
});

test("op-sqlite is built with SQLCipher, FTS5 and sqlite-vec", () => {
  expect(rootPackage["op-sqlite"]).toMatchObject({
    sqlcipher: true,
    fts5: true,
    sqliteVec: true
  });
});

test("no native file has a template's name", () => {
  const filePaths = listProjectFiles(/^(android|ios)\//).filter(filePath =>
    /hello ?(world|app)|org\.reactjs/i.test(
      filePath + readProjectFile(filePath)
    )
  );

  expect(filePaths).toEqual([]);
});

test("the project has no signing key", () => {
  expect(listProjectFiles(/\.(jks|keystore|mobileprovision|p12)$/)).toEqual([]);
});
