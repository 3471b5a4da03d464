import { createHash } from "node:crypto";
import {
  createMediaCache,
  type MediaPath,
  type RemoteSource
} from "@sheaf/core/media";
import { createMemoryMediaStore } from "../fakes/memory-media-store";

const MAX_BYTES = 100;
const DOWNLOAD_PATH: MediaPath = { directory: "transfers", name: "download" };

function createSource(mediaId: string): RemoteSource {
  return {
    location: "remote",
    mxcUrl: `mxc://example.org/${mediaId}`,
    encryption: null,
    extension: "png"
  };
}

function createFixture() {
  const mediaStore = createMemoryMediaStore();
  const cache = createMediaCache(
    { mediaStore, createSha256: () => createHash("sha256") },
    MAX_BYTES
  );
  return {
    findFile: (mediaId: string) =>
      mediaStore.findFile(cache.getPath(createSource(mediaId))),
    addFile: async (mediaId: string, sizeBytes: number) => {
      await mediaStore.writeBytes(DOWNLOAD_PATH, 0, new Uint8Array(sizeBytes));
      await cache.addFile(
        createSource(mediaId),
        DOWNLOAD_PATH,
        new AbortController().signal
      );
    }
  };
}

test("a full cache evicts the least recently used file", async () => {
  const { addFile, findFile } = createFixture();
  await addFile("first", 40);
  await addFile("second", 40);
  await findFile("first");

  await addFile("third", 40);

  expect(await findFile("first")).not.toBeNull();
  expect(await findFile("second")).toBeNull();
});

test("a file larger than the cache stays until the next download", async () => {
  const { addFile, findFile } = createFixture();

  await addFile("video", MAX_BYTES + 1);
  expect(await findFile("video")).not.toBeNull();

  await addFile("photo", 1);
  expect(await findFile("video")).toBeNull();
});
