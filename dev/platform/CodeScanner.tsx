import type { CodeScannerProps } from "@sheaf/mobile/src/platform/code-scanner/types";

/** The login code that the fake Telegram bridge accepts. */
const SCANNED_TEXT = "12345";

/** Stands in for the camera: a click anywhere scans a code. */
export function CodeScanner({ onCodeScanned }: CodeScannerProps) {
  return (
    <button
      onClick={() => onCodeScanned(SCANNED_TEXT)}
      style={{
        position: "absolute",
        inset: 0,
        border: 0,
        color: "#ccc",
        background: "radial-gradient(#444, #111)"
      }}
    >
      Click to simulate a scan
    </button>
  );
}
