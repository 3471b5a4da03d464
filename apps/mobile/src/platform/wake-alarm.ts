import { createAsyncEmitter } from "@sheaf/core/runtime";
import type { WakeAlarm } from "@sheaf/core/scheduling";
import { AppRegistry } from "react-native";
import type { Spec } from "../../specs/NativeAlarmAndroid";

/** Call it once, while the bundle loads: it registers the headless task. */
export function createWakeAlarm(nativeAlarm: Spec): WakeAlarm {
  const alarms = createAsyncEmitter<void>();
  AppRegistry.registerHeadlessTask("WakeAlarm", () => () => alarms.emit());
  return {
    setAlarm: triggerTs => nativeAlarm.setAlarm(triggerTs),
    cancelAlarm: () => nativeAlarm.cancelAlarm(),
    hasPermission: () => nativeAlarm.hasPermission(),
    requestPermission: () => nativeAlarm.requestPermission(),
    onAlarm: alarms.subscribe
  };
}
