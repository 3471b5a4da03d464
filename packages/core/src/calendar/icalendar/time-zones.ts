import type ICAL from "ical.js";
import moment from "moment-timezone";
import { findIana } from "windows-iana";
import { findOffsetSeconds } from "./zone-definitions";

/** CLDR's territory for the default zone of a Windows name. */
const WORLD_TERRITORY = "001";

function findKnownZone(zoneName: string): string | undefined {
  return [zoneName, ...findIana(zoneName, WORLD_TERRITORY)].find(name =>
    moment.tz.zone(name)
  );
}

/**
 * The instant of `localTime` in `zoneName`, or null if the zone is unknown. An IANA
 * or Windows name outranks the file's own definition, which can be missing or stale.
 */
export function resolveZonedTime(
  localTime: string,
  zoneName: string,
  calendar: ICAL.Component
): number | null {
  const knownZone = findKnownZone(zoneName);
  if (knownZone) return moment.tz(localTime, knownZone).valueOf();

  const definition = calendar
    .getAllSubcomponents("vtimezone")
    .find(zone => zone.getFirstPropertyValue("tzid") === zoneName);
  const offsetSeconds = definition
    ? findOffsetSeconds(definition, localTime)
    : null;
  if (offsetSeconds === null) return null;
  return moment.utc(localTime).subtract(offsetSeconds, "seconds").valueOf();
}
