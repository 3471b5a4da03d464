import { StyleSheet } from "react-native";
import {
  Camera,
  isScannedCode,
  useObjectOutput,
  type ScannedObjectType
} from "react-native-vision-camera";
import type { CodeScannerProps } from "./types";

const SCANNED_TYPES: ScannedObjectType[] = ["qr"];

/** Scans with the system's own detector. */
export function IosCodeScanner({ onCodeScanned, onError }: CodeScannerProps) {
  const objectOutput = useObjectOutput({
    types: SCANNED_TYPES,
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value;
      if (text) onCodeScanned(text);
    }
  });
  return (
    <Camera
      isActive
      device="back"
      outputs={[objectOutput]}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
