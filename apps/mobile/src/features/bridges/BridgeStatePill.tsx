import type { BridgeState } from "@sheaf/core/bridges";
import { useTranslation } from "react-i18next";
import { StatusPill } from "../../components/ui";

const PILL_STYLES = {
  found: { icon: "add", tone: "neutral" },
  connecting: { icon: "sync", tone: "neutral" },
  connected: { icon: "checkmark", tone: "success" },
  error: { icon: "alert-circle", tone: "error" }
} as const;

export function BridgeStatePill({ state }: { state: BridgeState }) {
  const { t } = useTranslation();
  return (
    <StatusPill {...PILL_STYLES[state]} label={t(`bridges.states.${state}`)} />
  );
}
