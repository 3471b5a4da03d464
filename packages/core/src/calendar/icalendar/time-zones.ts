import ICAL from "ical.js";
import moment from "moment-timezone";
import { findIana } from "windows-iana";

const MAX_TRANSITION_RULE_COUNT = 4;
const TRANSITION_RULE_PARTS = ["BYMONTH", "BYDAY"];
/** CLDR's territory for the default zone of a Windows name. */
const WORLD_TERRITORY = "001";

function findKnownZone(zoneName: string): string | undefined {
  return [zoneName, ...findIana(zoneName, WORLD_TERRITORY)].find(name =>
    moment.tz.zone(name)
  );
}

function isAnnualRule(rule: unknown): boolean {
  return (
    rule instanceof ICAL.Recur &&
    rule.freq === "YEARLY" &&
    Object.entries(rule.parts).every(
      ([part, values]) =>
        TRANSITION_RULE_PARTS.includes(part) && values.length === 1
    )
  );
}

/** ical.js expands every rule up to the event, so a rule that fires each second would freeze the app. */
function isUsableDefinition(definition: ICAL.Component): boolean {
  const observances = definition.getAllSubcomponents();
  const rules = observances.flatMap(
    observance => observance.getFirstPropertyValue("rrule") ?? []
  );
  return (
    observances.some(observance =>
      ["dtstart", "tzoffsetfrom", "tzoffsetto"].every(name =>
        observance.hasProperty(name)
      )
    ) &&
    rules.length <= MAX_TRANSITION_RULE_COUNT &&
    rules.every(isAnnualRule)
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
  if (!definition || !isUsableDefinition(definition)) return null;
  const offsetSeconds = new ICAL.Timezone(definition).utcOffset(
    ICAL.Time.fromDateTimeString(localTime)
  );
  return moment.utc(localTime).subtract(offsetSeconds, "seconds").valueOf();
}
