import { readObject, readString, type JsonObject } from "../matrix";

const LOCATION_KEY = "org.matrix.msc3488.location";
/** About one metre. */
const COORDINATE_DECIMALS = 5;
const MAX_GEO_URI_LENGTH = 2048;

const GEO_URI_PATTERN = /^geo:\s*([+-]?[\d.]+),\s*([+-]?[\d.]+)(?:[,;?]|$)/i;
const UNCERTAINTY_PATTERN = /;u=(\d{1,8}(?:\.\d+)?)(?!\d)/i;
/** A line of a fallback body that only repeats the position, as a link or as coordinates. */
const POSITION_LINE_PATTERN = /geo:|https?:\/\/|\d\.\d{3,}\D+\d+\.\d{3}/;

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface Position extends Coordinates {
  accuracyMeters: number | null;
}

export interface SharedLocation extends Position {
  /** The place's name and address on separate lines. Empty if the sender gave none. */
  description: string;
}

export function formatCoordinates(
  { latitude, longitude }: Coordinates,
  separator = ", "
): string {
  return [latitude, longitude]
    .map(degrees => degrees.toFixed(COORDINATE_DECIMALS))
    .join(separator);
}

/** Reads an RFC 5870 URI, and ignores its altitude. */
function parseGeoUri(uri: string): Position | null {
  if (uri.length > MAX_GEO_URI_LENGTH) return null;
  const match = GEO_URI_PATTERN.exec(uri);
  const latitude = Number(match?.[1]);
  const longitude = Number(match?.[2]);
  const uncertainty = UNCERTAINTY_PATTERN.exec(uri)?.[1];
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180
    ? {
        latitude,
        longitude,
        accuracyMeters: uncertainty ? Number(uncertainty) : null
      }
    : null;
}

/** The part of a location message's `body` that names the place. */
export function extractLocationDescription(body: string): string {
  return body
    .replace(/^Location(:|$)/, "")
    .split("\n")
    .map(line => line.trim())
    .filter(line => line !== "" && !POSITION_LINE_PATTERN.test(line))
    .join("\n");
}

/** Null if `content` has no valid coordinates. */
export function parseLocation(content: JsonObject): SharedLocation | null {
  const location = readObject(content, LOCATION_KEY);
  const position = parseGeoUri(
    readString(content, "geo_uri") ?? readString(location, "uri") ?? ""
  );
  const description =
    readString(location, "description") ??
    extractLocationDescription(readString(content, "body") ?? "");
  return position && { ...position, description };
}

/** The URI has no altitude, which the WhatsApp bridge cannot parse. */
export function createLocationContent(
  position: Position,
  ts: number
): JsonObject {
  const { accuracyMeters } = position;
  const uncertainty =
    accuracyMeters === null ? "" : `;u=${Math.ceil(accuracyMeters)}`;
  const uri = `geo:${formatCoordinates(position, ",")}${uncertainty}`;
  return {
    msgtype: "m.location",
    body: `Location: ${formatCoordinates(position)}`,
    geo_uri: uri,
    [LOCATION_KEY]: { uri },
    "org.matrix.msc3488.asset": { type: "m.self" },
    "org.matrix.msc3488.ts": ts
  };
}
