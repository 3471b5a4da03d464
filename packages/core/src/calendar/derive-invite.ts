import { findMaxBy, groupByKey, removeDuplicates } from "../runtime";
import type {
  Answer,
  CalendarEvent,
  EventTime,
  Invite,
  ScheduledEvent
} from "./types";

/** The version of an event that an answer refers to. */
export interface AnswerTarget extends Pick<
  CalendarEvent,
  "uid" | "recurrenceId" | "sequence"
> {
  /** Null if the answer does not repeat the event's time. */
  start: EventTime | null;
}

export interface AnswerRecord {
  target: AnswerTarget;
  answer: Answer;
  sender: string;
  senderName: string;
  isOwn: boolean;
  isPending: boolean;
}

/** The greatest `sequence` wins, then the last one sent. */
function findLatestVersion(
  versions: readonly CalendarEvent[]
): CalendarEvent | undefined {
  return findMaxBy([...versions].reverse(), version => version.sequence);
}

/** Whether `version` excludes the occurrence `event`, or cancels its series or a range that includes it. */
function isCancelledBy(event: CalendarEvent, version: CalendarEvent): boolean {
  if (event.recurrenceId === null) return false;
  if (version.recurrence?.excludedStarts.includes(event.recurrenceId))
    return true;
  if (!version.isCancelled) return false;
  return (
    version.recurrenceId === null ||
    (version.includesLaterOccurrences &&
      version.recurrenceId <= event.recurrenceId)
  );
}

function listChangedOccurrences(
  series: CalendarEvent,
  latestVersions: readonly CalendarEvent[]
): Invite["changedOccurrences"] {
  const excludedStarts = series.recurrence?.excludedStarts ?? [];
  return latestVersions
    .flatMap(({ recurrenceId, ...version }) =>
      recurrenceId === null || excludedStarts.includes(recurrenceId)
        ? []
        : { ...version, recurrenceId }
    )
    .concat(
      excludedStarts.map(recurrenceId => ({
        ...series,
        recurrenceId,
        isCancelled: true
      }))
    )
    .filter(
      ({ isCancelled, schedule, recurrenceId }) =>
        isCancelled || schedule?.start !== recurrenceId
    )
    .sort((first, second) =>
      first.recurrenceId < second.recurrenceId ? -1 : 1
    );
}

/** Each person's last answer, unless the event was rescheduled after it. */
function listCurrentAnswers(
  event: ScheduledEvent,
  records: readonly AnswerRecord[]
): AnswerRecord[] {
  const matches = records.filter(
    ({ target }) =>
      target.uid === event.uid &&
      target.recurrenceId === event.recurrenceId &&
      target.sequence >= event.sequence &&
      (target.start === null || target.start === event.schedule.start)
  );
  return removeDuplicates(matches, record =>
    record.isOwn ? "own" : record.sender
  );
}

/**
 * The present state of `event`. `versions` has every version of its UID that its sender sent,
 * `event` included; both lists are ordered oldest first. Null if no version has a time.
 */
export function deriveInvite(
  event: CalendarEvent,
  versions: readonly CalendarEvent[],
  answerRecords: readonly AnswerRecord[]
): { invite: Invite; latestVersion: CalendarEvent } | null {
  const versionsByOccurrence = groupByKey(
    versions,
    version => version.recurrenceId
  );
  const latestVersions = [...versionsByOccurrence.values()].flatMap(
    group => findLatestVersion(group) ?? []
  );
  const ownVersions = versionsByOccurrence.get(event.recurrenceId) ?? [];
  const latestVersion = findLatestVersion(ownVersions) ?? event;
  // A cancellation needs neither a time nor a title.
  const schedule = findLatestVersion(
    ownVersions.filter(version => version.schedule)
  )?.schedule;
  const title =
    latestVersion.title ||
    (findLatestVersion(versions.filter(version => version.title))?.title ?? "");
  if (!schedule) return null;

  const currentEvent = { ...latestVersion, schedule, title };
  const answers = listCurrentAnswers(currentEvent, answerRecords);
  const ownRecord = answers.find(record => record.isOwn);
  const invite: Invite = {
    ...currentEvent,
    isCancelled:
      currentEvent.isCancelled ||
      latestVersions.some(version => isCancelledBy(event, version)),
    isUpdated:
      latestVersion.sequence > event.sequence ||
      schedule.start !== event.schedule?.start,
    changedOccurrences:
      event.recurrenceId === null
        ? listChangedOccurrences(currentEvent, latestVersions)
        : [],
    ownAnswer: ownRecord
      ? { ...ownRecord.answer, isPending: ownRecord.isPending }
      : null,
    otherAnswers: answers
      .filter(record => !record.isOwn)
      .map(({ answer, sender, senderName }) => ({
        ...answer,
        sender,
        senderName
      }))
  };
  return { invite, latestVersion };
}
