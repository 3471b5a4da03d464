import { eraseLocationMetadata } from "@sheaf/core/attachments";
import { CHUNK_BYTES, type MediaPath } from "@sheaf/core/media";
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

function createFile(...parts: (Buffer | string)[]): Buffer {
  return Buffer.concat(parts.map(part => Buffer.from(part)));
}

const GPS_ONLY_TIFF = createFile(
  decodeHex("49492a00 08000000 0100 0200 0500 03000000 1a000000 00000000"),
  LATITUDE
);
const XMP = `exif:GPSLatitude="${LATITUDE}"`;

function createBox(type: string, ...children: (Buffer | string)[]): Buffer {
  const box = createFile(Buffer.alloc(4), type, ...children);
  box.writeUInt32BE(box.length);
  return box;
}

const HEIF_HEADER = createBox("ftyp", "heic");
const VIDEO = Buffer.concat([
  createBox("ftyp", "mp42"),
  createBox("moov", createBox("udta", LATITUDE))
]);
const TIFF = LITTLE_ENDIAN_EXIF.subarray("Exif\0\0".length);

function createHeif(...boxes: Buffer[]): Buffer {
  return Buffer.concat([HEIF_HEADER, ...boxes]);
}

function createPng(type: string, data: Buffer, checksum = "00000000"): Buffer {
  const header = decodeHex("89504e47 0d0a1a0a 00000000");
  header.writeUInt32BE(data.length, 8);
  return Buffer.concat([header, Buffer.from(type), data, decodeHex(checksum)]);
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
  ["IMG_1.jxl", createFile(createBox("JXL ", "sign"), TIFF)],
  ["panorama.tif", createFile("II+\0", TIFF)]
])(
  "%s is refused, because its coordinates cannot be erased",
  async (fileName, content) => {
    const deployment = await startTestDeployment();
    const { roomId } = await deployment.bridges.whatsapp.createDirectChat(MIRA);
    const device = await signInDevice(deployment);

    await expect(
      sendFile(device, roomId, fileName, content)
    ).rejects.toMatchObject({
      reason: "locationNotErased"
    });
  }
);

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

test.each([
  ["a HEIF image's Exif", createHeif(createBox("mdat", "\0\0\0\x06", EXIF))],
  ["a HEIF image's XMP", createHeif(createBox("mdat", XMP))],
  ["a HEIF motion photo", createHeif(createBox("mpvd", VIDEO))],
  ["a JPEG motion photo", Buffer.concat([createJpeg(), VIDEO])],
  ["a JPEG's second image", Buffer.concat([createJpeg(), createJpeg(EXIF)])],
  ["a DNG", TIFF],
  ["a WebP image", createFile("RIFF\n\0\0\0WEBP", TIFF)],
  ["a GIF", createFile("GIF89a", XMP)],
  ["a Photoshop file", createFile("8BPS\0\x01", TIFF)],
  ["a JPEG 2000 image", createFile(createBox("jP  ", "sign"), TIFF)],
  [
    "a CR3 photo",
    createFile(
      createBox("ftyp", "crx "),
      createBox("moov", createBox("uuid", createBox("CMT4", GPS_ONLY_TIFF)))
    )
  ],
  ["a CRW photo", createFile("II\x1a\0\0\0HEAPCCDR", XMP)],
  ["a RAF photo", createFile("FUJIFILMCCD-RAW ", createJpeg(EXIF))],
  ["an MRW photo", createFile("\0MRM", TIFF)],
  ["an X3F photo", createFile("FOVb", createJpeg(EXIF))],
  ["an ORF photo", createFile("IIRO", TIFF.subarray(4))],
  ["an RW2 photo", createFile("IIU\0", TIFF.subarray(4), createJpeg(EXIF))],
  ["a video's XMP", createFile(VIDEO, createBox("uuid", XMP))],
  [
    "a QuickTime video without an ftyp box",
    createBox("moov", createBox("trak", createBox("udta", LATITUDE)))
  ]
])("erases the coordinates of %s", async (_description, content) => {
  expect(String(await eraseLocation(content))).not.toContain(LATITUDE);
});

test("finds an Exif block that starts across a chunk boundary", async () => {
  const pixels = Buffer.alloc(CHUNK_BYTES - HEIF_HEADER.length - 2);

  const result = await eraseLocation(createHeif(pixels, TIFF));

  expect(result.includes(LATITUDE)).toBe(false);
});

test("pixels that contain a signature by chance are unchanged", async () => {
  const signatures = fc.constantFrom("II*\0", "MM\0*", "ftyp");
  await fc.assert(
    fc.asyncProperty(signatures, fc.uint8Array(), async (signature, pixels) => {
      const image = createHeif(
        createBox("mdat", signature, Buffer.from(pixels))
      );
      expect(await eraseLocation(image)).toEqual(image);
    }),
    { seed: 6 }
  );
});

test.each([
  ["eXIf", "MM"],
  ["iTXt", "XML:com.adobe.xmp"],
  ["zTXt", "Raw profile type exif"]
])("turns a PNG's %s metadata into padding", async (type, keyword) => {
  const image = createPng(type, Buffer.from(keyword.padEnd(64, LATITUDE)));

  expect(await eraseLocation(image)).toEqual(
    createPng("paDd", Buffer.alloc(64), "a765c471")
  );
});

test.each(["The wide river", "MMORPG notes", "FUJIFILM manual"])(
  "a text file that starts with %j is unchanged",
  async firstWords => {
    const text = createFile(firstWords, XMP);

    expect(await eraseLocation(text)).toEqual(text);
  }
);

test("a PNG keeps its other text", async () => {
  const image = createPng("tEXt", Buffer.from("Title\0Floor plan"));

  expect(await eraseLocation(image)).toEqual(image);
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
  const image = createHeif(createBox("meta", "tiles"));

  expect(await eraseLocation(image)).toEqual(image);
});

test("a damaged file keeps its size", async () => {
  const header = fc.constantFrom(
    decodeHex("ffd8ffe1"),
    createPng("eXIf", EXIF).subarray(0, 16),
    TIFF.subarray(0, 24),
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
