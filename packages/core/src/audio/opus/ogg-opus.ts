import { createDataView, encodeLatin1 } from "../../runtime";
import { concatenateBytes, hasSignature, readRange } from "./bytes";
import {
  readOggPackets,
  splitIntoPages,
  writeOggPages,
  type OggPage
} from "./ogg-pages";
import {
  assertChannelCount,
  AudioFormatError,
  countSamples,
  OPUS_SAMPLE_RATE,
  type OpusStream
} from "./opus-stream";

const ID_SIGNATURE = "OpusHead";
/** Byte offsets within the identification header (RFC 7845, section 5.1). */
const ID_HEADER = {
  version: 8,
  channelCount: 9,
  preSkipCount: 10,
  sampleRate: 12,
  mappingFamily: 18
};
const ID_HEADER_BYTES = 19;

/** Throws `AudioFormatError` unless `bytes` is a complete mono or stereo Ogg Opus file. */
export function parseOggOpus(bytes: Uint8Array): OpusStream {
  const { packets: allPackets, granulePosition } = readOggPackets(bytes);
  const [idPacket] = allPackets;
  if (!idPacket || !hasSignature(idPacket, ID_SIGNATURE))
    throw new AudioFormatError("The Ogg stream's codec is not Opus");
  const header = createDataView(readRange(idPacket, 0, ID_HEADER_BYTES));
  const mappingFamily = header.getUint8(ID_HEADER.mappingFamily);
  if (mappingFamily !== 0)
    throw new AudioFormatError(`mappingFamily is ${mappingFamily}, expected 0`);
  const channelCount = header.getUint8(ID_HEADER.channelCount);
  assertChannelCount(channelCount);

  // The second packet is the comment header.
  const packets = allPackets.slice(2).filter(packet => packet.length > 0);
  // Some muxers derive granule positions from a clock. Only a difference within the last packet is a trim.
  const excessCount = countSamples(packets) - granulePosition;
  const isTrimmed =
    excessCount > 0 && excessCount <= countSamples(packets.slice(-1));
  return {
    channelCount,
    preSkipCount: header.getUint16(ID_HEADER.preSkipCount, true),
    endTrimCount: isTrimmed ? excessCount : 0,
    packets
  };
}

function createIdPacket({
  channelCount,
  preSkipCount
}: OpusStream): Uint8Array {
  const packet = new Uint8Array(ID_HEADER_BYTES);
  const header = createDataView(packet);
  packet.set(encodeLatin1(ID_SIGNATURE));
  header.setUint8(ID_HEADER.version, 1);
  header.setUint8(ID_HEADER.channelCount, channelCount);
  header.setUint16(ID_HEADER.preSkipCount, preSkipCount, true);
  header.setUint32(ID_HEADER.sampleRate, OPUS_SAMPLE_RATE, true);
  return packet;
}

/** The vendor name's length and the comment count are both zero, so the file identifies no device. */
function createCommentPacket(): Uint8Array {
  return concatenateBytes([encodeLatin1("OpusTags"), new Uint8Array(8)]);
}

export function writeOggOpus(stream: OpusStream): Uint8Array {
  const pages: OggPage[] = [
    { packets: [createIdPacket(stream)], granulePosition: 0 },
    { packets: [createCommentPacket()], granulePosition: 0 }
  ];
  const endPosition = countSamples(stream.packets) - stream.endTrimCount;
  let sampleCount = 0;
  for (const packets of splitIntoPages(stream.packets)) {
    sampleCount += countSamples(packets);
    pages.push({
      packets,
      granulePosition: Math.min(sampleCount, endPosition)
    });
  }
  return writeOggPages(pages);
}
