import { createObservable, type Observable } from "@sheaf/core/runtime";

export function createConnectivity(): Observable<boolean> {
  const connectivity = createObservable(navigator.onLine);
  window.addEventListener("online", () => connectivity.setValue(true));
  window.addEventListener("offline", () => connectivity.setValue(false));
  return connectivity;
}
