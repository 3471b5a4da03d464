import { use } from "react";
import type { AppPlatform } from "../../platform/types";
import type { AppServices } from "../app-services";
import { AppServicesContext } from "../contexts";

export function useAppServices(): AppServices {
  const services = use(AppServicesContext);
  if (!services) throw new Error("useAppServices was called outside <App>");
  return services;
}

export function usePlatform(): AppPlatform {
  return useAppServices().platform;
}
