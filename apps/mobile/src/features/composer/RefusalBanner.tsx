import type { Network } from "@sheaf/core/bridges";
import { countCharacters, type SendRefusal } from "@sheaf/core/messages";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/ui";
import { describeRefusal } from "./send-errors";

interface RefusalBannerProps {
  refusal: SendRefusal;
  network: Network;
  text: string;
}

export function RefusalBanner({ refusal, network, text }: RefusalBannerProps) {
  const { t } = useTranslation();
  const reason = describeRefusal(refusal, network);
  const excessCount = countCharacters(text.trim()) - (refusal.limit ?? 0);
  return (
    <Banner
      tone="warning"
      icon="warning-outline"
      message={
        refusal.reason === "textTooLong"
          ? t("composer.overLimit", { reason, count: excessCount })
          : reason
      }
    />
  );
}
