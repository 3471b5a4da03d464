import { systemClock } from "@sheaf/core/runtime";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { Camera, type CameraRef } from "react-native-vision-camera";
import { decodeSnapshot } from "./decode-snapshot";
import type { CodeScannerProps } from "./types";

const SCAN_INTERVAL_MS = 300;

/** Decodes snapshots of the preview, because the camera library's own scanner needs ML Kit. */
export function AndroidCodeScanner({
  onCodeScanned,
  onError
}: CodeScannerProps) {
  const cameraRef = useRef<CameraRef>(null);
  const [isPreviewRunning, setIsPreviewRunning] = useState(false);
  const reportCode = useEffectEvent(onCodeScanned);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!isPreviewRunning) return;
    const controller = new AbortController();
    const { signal } = controller;

    async function scanUntilAborted() {
      while (!signal.aborted && cameraRef.current) {
        const text = await decodeSnapshot(
          await cameraRef.current.takeSnapshot()
        );
        if (text && !signal.aborted) reportCode(text);
        await systemClock.waitFor(SCAN_INTERVAL_MS, signal);
      }
    }

    scanUntilAborted().catch((error: Error) => {
      // A snapshot fails when the preview stops, which is not a camera error.
      if (!signal.aborted) reportError(error);
    });
    return () => controller.abort();
  }, [isPreviewRunning]);

  return (
    <Camera
      ref={cameraRef}
      isActive
      device="back"
      onPreviewStarted={() => setIsPreviewRunning(true)}
      onPreviewStopped={() => setIsPreviewRunning(false)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
