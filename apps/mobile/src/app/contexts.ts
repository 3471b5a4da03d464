import type { Session } from "@sheaf/core/session";
import { createContext } from "react";
import type { AppServices } from "./app-services";

export const AppServicesContext = createContext<AppServices | null>(null);

export const SessionContext = createContext<Session | null>(null);
