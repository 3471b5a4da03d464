import { i18n } from "./i18n";

const UNITS = ["B", "KB", "MB", "GB"];
/** Servers set their limits in binary units, so that Synapse's default reads "50 MB". */
const UNIT_RATIO = 1024;

/** "812 B", "4.2 MB" or "50 MB". */
export function formatFileSize(sizeBytes: number): string {
  let value = sizeBytes;
  let unitIndex = 0;
  while (value >= UNIT_RATIO && unitIndex < UNITS.length - 1) {
    value /= UNIT_RATIO;
    unitIndex += 1;
  }
  const maximumFractionDigits = value < 100 ? 1 : 0;
  return `${value.toLocaleString(i18n.language, { maximumFractionDigits })} ${UNITS[unitIndex]}`;
}
