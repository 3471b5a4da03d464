import { createDataView, encodeLatin1 } from "../../runtime";
import { concatenateBytes, hasSignature, readRange } from "./bytes";
import { assertPacketCount, AudioFormatError } from "./opus-stream";

export const OGG_SIGNATURE = "OggS";

/** Byte offsets within a page header (RFC 3533, section 6). */
const HEADER = {
  flags: 5,
  granulePosition: 6,
  serialNumber: 14,
  pageIndex: 18,
  checksum: 22,
  segmentCount: 26
};
const HEADER_BYTES = 27;
const FIRST_PAGE_FLAG = 2;
const LAST_PAGE_FLAG = 4;
/** A shorter segment ends its packet. */
const MAX_SEGMENT_BYTES = 255;
const MAX_SEGMENT_COUNT = 255;
/** One second of 20 ms packets. Players seek by page. */
const MAX_PAGE_PACKET_COUNT = 50;
const SERIAL_NUMBER = 1;
const CRC_POLYNOMIAL = 0x04c11db7;

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let remainder = byte << 24;
  for (let bit = 0; bit < 8; bit++)
    remainder =
      remainder < 0 ? (remainder << 1) ^ CRC_POLYNOMIAL : remainder << 1;
  return remainder;
});

export interface OggPage {
  packets: Uint8Array[];
  /** The number of samples up to the end of the last packet. */
  granulePosition: number;
}

function readPage(bytes: Uint8Array, offset: number) {
  if (!hasSignature(bytes, OGG_SIGNATURE, offset))
    throw new AudioFormatError(`No Ogg page starts at offset ${offset}`);
  const header = createDataView(readRange(bytes, offset, HEADER_BYTES));
  return {
    serialNumber: header.getUint32(HEADER.serialNumber, true),
    granulePosition: Number(header.getBigInt64(HEADER.granulePosition, true)),
    segmentSizes: readRange(
      bytes,
      offset + HEADER_BYTES,
      header.getUint8(HEADER.segmentCount)
    )
  };
}

/** All packets of a file with one stream, and the granule position of its last page. */
export function readOggPackets(bytes: Uint8Array): OggPage {
  const { serialNumber } = readPage(bytes, 0);
  const packets: Uint8Array[] = [];
  let segments: Uint8Array[] = [];
  let granulePosition = 0;
  let offset = 0;
  while (offset < bytes.length) {
    const page = readPage(bytes, offset);
    if (page.serialNumber !== serialNumber)
      throw new AudioFormatError(
        `A second Ogg stream starts at offset ${offset}`
      );
    granulePosition = page.granulePosition;
    offset += HEADER_BYTES + page.segmentSizes.length;
    for (const segmentSize of page.segmentSizes) {
      segments.push(readRange(bytes, offset, segmentSize));
      offset += segmentSize;
      if (segmentSize === MAX_SEGMENT_BYTES) continue;
      packets.push(concatenateBytes(segments));
      segments = [];
    }
    assertPacketCount(packets.length);
  }
  return { packets, granulePosition };
}

function getSegmentSizes({ length }: Uint8Array): number[] {
  const fullSegmentCount = Math.floor(length / MAX_SEGMENT_BYTES);
  return [
    ...Array<number>(fullSegmentCount).fill(MAX_SEGMENT_BYTES),
    length % MAX_SEGMENT_BYTES
  ];
}

/** Groups consecutive packets so that each group fits one page. */
export function splitIntoPages(packets: readonly Uint8Array[]): Uint8Array[][] {
  let page: Uint8Array[] = [];
  const pages = [page];
  let segmentCount = 0;
  for (const packet of packets) {
    const packetSegmentCount = getSegmentSizes(packet).length;
    if (
      page.length === MAX_PAGE_PACKET_COUNT ||
      segmentCount + packetSegmentCount > MAX_SEGMENT_COUNT
    ) {
      page = [];
      pages.push(page);
      segmentCount = 0;
    }
    page.push(packet);
    segmentCount += packetSegmentCount;
  }
  return pages;
}

function computeChecksum(page: Uint8Array): number {
  return page.reduce(
    (checksum, byte) =>
      (checksum << 8) ^ (CRC_TABLE[(checksum >>> 24) ^ byte] ?? 0),
    0
  );
}

function writePage(
  { packets, granulePosition }: OggPage,
  pageIndex: number,
  flags: number
): Uint8Array {
  const segmentSizes = Uint8Array.from(packets.flatMap(getSegmentSizes));
  const page = concatenateBytes([
    new Uint8Array(HEADER_BYTES),
    segmentSizes,
    ...packets
  ]);
  const header = createDataView(page);
  page.set(encodeLatin1(OGG_SIGNATURE));
  header.setUint8(HEADER.flags, flags);
  header.setBigInt64(HEADER.granulePosition, BigInt(granulePosition), true);
  header.setUint32(HEADER.serialNumber, SERIAL_NUMBER, true);
  header.setUint32(HEADER.pageIndex, pageIndex, true);
  header.setUint8(HEADER.segmentCount, segmentSizes.length);
  header.setInt32(HEADER.checksum, computeChecksum(page), true);
  return page;
}

export function writeOggPages(pages: readonly OggPage[]): Uint8Array {
  function getFlags(pageIndex: number) {
    if (pageIndex === 0) return FIRST_PAGE_FLAG;
    return pageIndex === pages.length - 1 ? LAST_PAGE_FLAG : 0;
  }
  return concatenateBytes(
    pages.map((page, pageIndex) =>
      writePage(page, pageIndex, getFlags(pageIndex))
    )
  );
}
