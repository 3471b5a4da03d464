import { createDataView, decodeLatin1, encodeLatin1 } from "../../runtime";
import { concatenateBytes, hasSignature, readRange } from "./bytes";
import {
  assertChannelCount,
  assertPacketCount,
  AudioFormatError,
  countPacketSamples,
  countPlayableSamples,
  countSamples,
  OPUS_SAMPLE_RATE,
  type OpusStream
} from "./opus-stream";

// Core Audio Format is big-endian, and calls the samples of one instant a frame.

/** The file type, version 1 and no flags. */
const FILE_HEADER = "caff\x00\x01\x00\x00";
/** A chunk header is its type and then its size. */
const CHUNK_TYPE_BYTES = 4;
const CHUNK_HEADER_BYTES = 12;
/** The size of a `data` chunk that extends to the end of the file. */
const UNKNOWN_SIZE = -1;
/** Byte offsets within the `desc` chunk. */
const DESCRIPTION = {
  sampleRate: 0,
  formatId: 8,
  bytesPerPacket: 16,
  framesPerPacket: 20,
  channelCount: 24
};
const DESCRIPTION_BYTES = 32;
/** Byte offsets within the header of the `pakt` chunk. */
const TABLE = {
  packetCount: 0,
  validFrames: 8,
  primingFrames: 16,
  remainderFrames: 20
};
const TABLE_HEADER_BYTES = 24;
/** Precedes the packets in the `data` chunk. */
const EDIT_COUNT_BYTES = 4;
/** The lowest input rate of an Opus encoder. */
const MIN_SAMPLE_RATE = 8000;

function findChunk(bytes: Uint8Array, type: string): Uint8Array | null {
  let offset = FILE_HEADER.length;
  while (offset < bytes.length) {
    const header = readRange(bytes, offset, CHUNK_HEADER_BYTES);
    const size = Number(createDataView(header).getBigInt64(CHUNK_TYPE_BYTES));
    offset += CHUNK_HEADER_BYTES;
    const body =
      size === UNKNOWN_SIZE
        ? bytes.subarray(offset)
        : readRange(bytes, offset, size);
    if (hasSignature(header, type)) return body;
    offset += body.length;
  }
  return null;
}

function getChunk(bytes: Uint8Array, type: string): Uint8Array {
  const body = findChunk(bytes, type);
  if (!body) throw new AudioFormatError(`The CAF file has no ${type} chunk`);
  return body;
}

/** Each byte holds seven bits, most significant first. Its top bit is set if another byte follows. */
function decodeVarints(bytes: Uint8Array, maxCount: number): number[] {
  const values: number[] = [];
  let value = 0;
  for (const byte of bytes) {
    if (values.length >= maxCount) break;
    value = value * 0x80 + (byte & 0x7f);
    if (byte & 0x80) continue;
    values.push(value);
    value = 0;
  }
  return values;
}

function encodeVarint(value: number): number[] {
  const bytes = [value & 0x7f];
  for (let rest = value >> 7; rest > 0; rest >>= 7)
    bytes.unshift((rest & 0x7f) | 0x80);
  return bytes;
}

/** The table lists each packet's size, then its frame count, but omits whichever `description` declares constant. */
function readPacketSizes(
  description: DataView,
  table: Uint8Array,
  dataByteCount: number
): number[] {
  const bytesPerPacket = description.getUint32(DESCRIPTION.bytesPerPacket);
  const packetCount =
    bytesPerPacket > 0
      ? Math.floor(dataByteCount / bytesPerPacket)
      : Number(createDataView(table).getBigUint64(TABLE.packetCount));
  assertPacketCount(packetCount);
  if (bytesPerPacket > 0)
    return Array<number>(packetCount).fill(bytesPerPacket);
  const stride = description.getUint32(DESCRIPTION.framesPerPacket) > 0 ? 1 : 2;
  return decodeVarints(
    table.subarray(TABLE_HEADER_BYTES),
    packetCount * stride
  ).filter((_, index) => index % stride === 0);
}

/** Throws `AudioFormatError` unless `bytes` is a complete CAF file of Opus packets. */
export function parseCafOpus(bytes: Uint8Array): OpusStream {
  if (!hasSignature(bytes, FILE_HEADER))
    throw new AudioFormatError("The file has no CAF header");
  const descriptionBytes = readRange(
    getChunk(bytes, "desc"),
    0,
    DESCRIPTION_BYTES
  );
  const formatId = decodeLatin1(
    readRange(descriptionBytes, DESCRIPTION.formatId, 4)
  );
  if (formatId !== "opus")
    throw new AudioFormatError(`formatId is "${formatId}", expected "opus"`);

  const description = createDataView(descriptionBytes);
  const channelCount = description.getUint32(DESCRIPTION.channelCount);
  assertChannelCount(channelCount);
  const sampleRate = description.getFloat64(DESCRIPTION.sampleRate);
  if (Number.isNaN(sampleRate) || sampleRate < MIN_SAMPLE_RATE)
    throw new AudioFormatError(
      `sampleRate is ${sampleRate}, expected at least ${MIN_SAMPLE_RATE}`
    );

  const isConstantSize = description.getUint32(DESCRIPTION.bytesPerPacket) > 0;
  const table = isConstantSize
    ? (findChunk(bytes, "pakt") ?? new Uint8Array(TABLE_HEADER_BYTES))
    : getChunk(bytes, "pakt");
  const tableHeader = createDataView(readRange(table, 0, TABLE_HEADER_BYTES));
  const data = getChunk(bytes, "data").subarray(EDIT_COUNT_BYTES);

  const packets: Uint8Array[] = [];
  let offset = 0;
  for (const size of readPacketSizes(description, table, data.length)) {
    packets.push(readRange(data, offset, size));
    offset += size;
  }
  const samplesPerFrame = OPUS_SAMPLE_RATE / sampleRate;
  return {
    channelCount,
    preSkipCount: Math.round(
      tableHeader.getUint32(TABLE.primingFrames) * samplesPerFrame
    ),
    endTrimCount: Math.round(
      tableHeader.getUint32(TABLE.remainderFrames) * samplesPerFrame
    ),
    packets
  };
}

/** Zero if it varies. Encoders may shorten the last packet, which the table's remainder covers. */
function getFramesPerPacket({ packets }: OpusStream): number {
  const sampleCounts = packets.map(countPacketSamples);
  const firstCount = sampleCounts[0] ?? 0;
  const isConstant = sampleCounts.every((count, index) =>
    index === packets.length - 1 ? count <= firstCount : count === firstCount
  );
  return isConstant ? firstCount : 0;
}

function createDescription(
  channelCount: number,
  framesPerPacket: number
): Uint8Array {
  const bytes = new Uint8Array(DESCRIPTION_BYTES);
  const description = createDataView(bytes);
  description.setFloat64(DESCRIPTION.sampleRate, OPUS_SAMPLE_RATE);
  bytes.set(encodeLatin1("opus"), DESCRIPTION.formatId);
  description.setUint32(DESCRIPTION.framesPerPacket, framesPerPacket);
  description.setUint32(DESCRIPTION.channelCount, channelCount);
  return bytes;
}

function createPacketTable(
  stream: OpusStream,
  framesPerPacket: number
): Uint8Array {
  const { packets, preSkipCount } = stream;
  const frameCount =
    framesPerPacket > 0
      ? framesPerPacket * packets.length
      : countSamples(packets);
  const validFrameCount = countPlayableSamples(stream);
  const entries = packets
    .flatMap(packet =>
      framesPerPacket > 0
        ? [packet.length]
        : [packet.length, countPacketSamples(packet)]
    )
    .flatMap(encodeVarint);

  const table = concatenateBytes([
    new Uint8Array(TABLE_HEADER_BYTES),
    Uint8Array.from(entries)
  ]);
  const header = createDataView(table);
  header.setBigInt64(TABLE.packetCount, BigInt(packets.length));
  header.setBigInt64(TABLE.validFrames, BigInt(validFrameCount));
  header.setInt32(TABLE.primingFrames, preSkipCount);
  header.setInt32(
    TABLE.remainderFrames,
    Math.max(0, frameCount - preSkipCount - validFrameCount)
  );
  return table;
}

function createChunk(type: string, body: Uint8Array): Uint8Array[] {
  const header = new Uint8Array(CHUNK_HEADER_BYTES);
  header.set(encodeLatin1(type));
  createDataView(header).setBigInt64(CHUNK_TYPE_BYTES, BigInt(body.length));
  return [header, body];
}

export function writeCafOpus(stream: OpusStream): Uint8Array {
  const framesPerPacket = getFramesPerPacket(stream);
  return concatenateBytes([
    encodeLatin1(FILE_HEADER),
    ...createChunk(
      "desc",
      createDescription(stream.channelCount, framesPerPacket)
    ),
    ...createChunk("pakt", createPacketTable(stream, framesPerPacket)),
    ...createChunk(
      "data",
      concatenateBytes([new Uint8Array(EDIT_COUNT_BYTES), ...stream.packets])
    )
  ]);
}
