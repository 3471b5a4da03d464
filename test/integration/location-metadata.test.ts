import { eraseLocationMetadata } from "@sheaf/core/attachments";
import type { MediaPath } from "@sheaf/core/media";
import fc from "fast-check";
import { createMemoryMediaStore } from "../fakes/memory-media-store";
import { MIRA, signInDevice, startTestDeployment } from "../support";
import {
  loadContent,
  sendFile,
  waitForAttachment
} from "../support/attachments";

/** As long as the three rationals of a latitude. */
const LATITUDE = "latitude 38.7139 degrees";
const ORIENTATION_ENTRY = decodeHex("0112 0003 00000001 00060000");

function decodeHex(text: string): Buffer {
  return Buffer.from(text.replace(/ /g, ""), "hex");
}

function createJpeg(...app1Payloads: (Buffer | string)[]): Buffer {
  const segments = app1Payloads.flatMap(payload => {
    const header = decodeHex("ffe1 0000");
    header.writeUInt16BE(payload.length + 2, 2);
    return [header, Buffer.from(payload)];
  });
  return Buffer.concat([
    decodeHex("ffd8"),
    ...segments,
    decodeHex("ffda 0002"),
    Buffer.from("pixels")
  ]);
}

const EXIF = Buffer.concat([
  Buffer.from("Exif\0\0MM"),
  decodeHex("002a 00000008 0002"),
  ORIENTATION_ENTRY,
  // The GPS directory is at offset 0x26, and the value of its one entry at 0x38.
  decodeHex("8825 0004 00000001 00000026 00000000"),
  decodeHex("0001 0002 0005 00000003 00000038 00000000"),
  Buffer.from(LATITUDE)
]);

const LITTLE_ENDIAN_EXIF = Buffer.concat([
  Buffer.from("Exif\0\0II"),
  decodeHex("2a00 08000000 0100 2588 0400 01000000 1a000000 00000000"),
  decodeHex("0100 0200 0500 03000000 2c000000 00000000"),
  Buffer.from(LATITUDE)
]);

function createBox(type: string, ...children: (Buffer | string)[]): Buffer {
  const box = Buffer.concat([
    Buffer.alloc(4),
    Buffer.from(type),
    ...children.map(child => Buffer.from(child))
  ]);
  box.writeUInt32BE(box.length);
  return box;
}

async function eraseLocation(content: Buffer): Promise<Buffer> {
  const mediaStore = createMemoryMediaStore();
  const path: MediaPath = { directory: "outbox", name: "file" };
  await mediaStore.writeBytes(path, 0, content);
  await eraseLocationMetadata(mediaStore, path);
  return mediaStore.getContent("file:///outbox/file");
}

test("a photo sent as a file loses its coordinates", async () => {
  const deployment = await startTestDeployment();
  const { roomId } = await deployment.bridges.whatsapp.createDirectChat(MIRA);
  const device = await signInDevice(deployment);

  await sendFile(device, roomId, "IMG_1.jpg", createJpeg(EXIF), {
    isDocument: true
  });

  const { details } = await waitForAttachment(device, roomId);
  expect(String(await loadContent(device, details.source))).not.toContain(
    LATITUDE
  );
});

test.each([
  ["big-endian Exif", EXIF],
  ["little-endian Exif", LITTLE_ENDIAN_EXIF],
  ["Exif with invalid offsets", `Exif\0\0MM\0*zzzz${LATITUDE}`],
  ["XMP", `http://ns.adobe.com/xap/1.0/\0<exif:GPSLatitude>${LATITUDE}`]
])("erases the coordinates in %s", async (_description, payload) => {
  expect(
    String(await eraseLocation(createJpeg("first segment", payload)))
  ).not.toContain(LATITUDE);
});

test("a JPEG keeps its orientation and pixels", async () => {
  const result = await eraseLocation(createJpeg(EXIF));

  expect(result.includes(ORIENTATION_ENTRY)).toBe(true);
  expect(String(result)).toMatch(/pixels$/);
});

test.each(["udta", "meta"])(
  "turns a video's %s box into padding of the same size",
  async type => {
    const createMovie = (box: Buffer) =>
      Buffer.concat([
        createBox("ftyp", "isom"),
        createBox("mdat", "frames"),
        createBox("moov", createBox("mvhd", "header"), box)
      ]);

    expect(await eraseLocation(createMovie(createBox(type, LATITUDE)))).toEqual(
      createMovie(createBox("free", Buffer.alloc(LATITUDE.length)))
    );
  }
);

test("a HEIF image keeps the meta box that describes its pixels", async () => {
  const image = Buffer.concat([
    createBox("ftyp", "heic"),
    createBox("meta", "tiles")
  ]);

  expect(await eraseLocation(image)).toEqual(image);
});

test("a damaged file keeps its size", async () => {
  const header = fc.constantFrom(
    decodeHex("ffd8ffe1"),
    createJpeg(EXIF).subarray(0, 20),
    Buffer.concat([createBox("ftyp"), Buffer.from("\0\0\0\0moov")])
  );
  await fc.assert(
    fc.asyncProperty(
      header,
      fc.uint8Array({ maxLength: 64 }),
      async (start, rest) => {
        expect(await eraseLocation(Buffer.concat([start, rest]))).toHaveLength(
          start.length + rest.length
        );
      }
    ),
    { seed: 6 }
  );
});
