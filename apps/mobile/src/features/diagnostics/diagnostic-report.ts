import { getFileUri, type MediaPath } from "@sheaf/core/media";
import { i18n } from "../../i18n";
import type { AppPlatform } from "../../platform/types";
import { formatEntry, parseLogLine, type ReportEntry } from "./report-entry";

const MAX_ENTRY_COUNT = 1000;
const REPORT_PATH: MediaPath = { directory: "exports", name: "sheaf-log.txt" };

export interface DiagnosticReport {
  /** The app's version, the system's version and the device's model. */
  header: string;
  /** Newest first. */
  entries: ReportEntry[];
}

export async function readReport(
  platform: AppPlatform
): Promise<DiagnosticReport> {
  const lines = await platform.readLogLines();
  return {
    header: [
      i18n.t("settings.version", { version: platform.appVersion }),
      platform.systemVersion,
      platform.getDeviceName()
    ].join(", "),
    entries: lines
      .slice(-MAX_ENTRY_COUNT)
      .reverse()
      .flatMap(line => parseLogLine(line) ?? [])
  };
}

export async function shareReport(
  { mediaStore, sharing }: AppPlatform,
  { header, entries }: DiagnosticReport
): Promise<void> {
  const text = [header, ...entries.map(formatEntry)].join("\n");
  // `writeBytes` would keep the end of a longer, earlier report.
  await mediaStore.deleteFile(REPORT_PATH);
  await mediaStore.writeBytes(REPORT_PATH, 0, new TextEncoder().encode(text));
  await sharing.shareFile({
    uri: await getFileUri(mediaStore, REPORT_PATH),
    fileName: REPORT_PATH.name,
    mimeType: "text/plain"
  });
}
