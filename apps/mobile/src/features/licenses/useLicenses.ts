import { useQuery } from "@tanstack/react-query";
import type { LicenseData } from "./types";

/** Loads the data on first use, which keeps it out of the app's startup. */
export function useLicenses() {
  return useQuery({
    queryKey: ["licenses"],
    queryFn: async (): Promise<LicenseData> =>
      (await import("./licenses.json")).default
  });
}
