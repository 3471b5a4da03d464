import type { MutableObservable } from "@sheaf/core/runtime";
import type { Session, SessionManager } from "@sheaf/core/session";
import { createContext } from "react";
import type { AppPlatform } from "../platform/types";
import type { AppearanceMode } from "../theme/appearance";

/** The services that outlive a session. */
export interface AppServices {
  platform: AppPlatform;
  sessionManager: SessionManager;
  appearance: MutableObservable<AppearanceMode>;
}

export const AppServicesContext = createContext<AppServices | null>(null);

export const SessionContext = createContext<Session | null>(null);
