import type { AccountDevice } from "@sheaf/core/crypto";
import { useTranslation } from "react-i18next";
import { StatusPill } from "../../components/ui";
import { useIsDeviceVerified } from "./security-queries";

const TRUST_APPEARANCE = {
  verified: { icon: "shield-checkmark", tone: "success" },
  unverified: { icon: "shield-outline", tone: "warning" },
  noEncryption: { icon: "lock-open-outline", tone: "neutral" }
} as const;

export function TrustPill({ trust }: Pick<AccountDevice, "trust">) {
  const { t } = useTranslation();
  return (
    <StatusPill
      {...TRUST_APPEARANCE[trust]}
      label={t(`security.trust.${trust}`)}
    />
  );
}

export function OwnTrustPill() {
  const isVerified = useIsDeviceVerified();
  if (isVerified === undefined) return null;
  return <TrustPill trust={isVerified ? "verified" : "unverified"} />;
}
