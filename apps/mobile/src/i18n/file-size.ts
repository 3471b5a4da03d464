import { i18n } from "./i18n";

/** Servers set their limits in binary units, so that Synapse's default reads "50 MB". */
const UNITS = [
  { name: "bytes", byteCount: 1 },
  { name: "kilobytes", byteCount: 1024 },
  { name: "megabytes", byteCount: 1024 ** 2 },
  { name: "gigabytes", byteCount: 1024 ** 3 }
] as const;

/** "812 B", "4.2 MB" or "50 MB". */
export function formatFileSize(sizeBytes: number): string {
  const unit =
    UNITS.filter(({ byteCount }) => sizeBytes >= byteCount).at(-1) ?? UNITS[0];
  const value = sizeBytes / unit.byteCount;
  const maximumFractionDigits = value < 100 ? 1 : 0;
  return i18n.t(`formats.fileSize.${unit.name}`, {
    size: value.toLocaleString(i18n.language, { maximumFractionDigits })
  });
}
