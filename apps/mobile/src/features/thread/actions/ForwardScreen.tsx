import type { ThreadSummary } from "@sheaf/core/threads";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Screen, StackHeader } from "../../../components/ui";
import type { RootScreenProps } from "../../../navigation/routes";
import { ChatPicker } from "../../contacts/picker/ChatPicker";
import { ForwardSheet } from "./ForwardSheet";

export function ForwardScreen({
  route,
  navigation
}: RootScreenProps<"Forward">) {
  const { t } = useTranslation();
  const [recipient, setRecipient] = useState<ThreadSummary | null>(null);
  return (
    <Screen>
      <StackHeader
        title={t("thread.forward.title")}
        onBack={() => navigation.goBack()}
      />
      <ChatPicker onSelect={setRecipient} />
      {recipient && (
        <ForwardSheet
          source={route.params}
          recipient={recipient}
          onForwarded={() => navigation.goBack()}
          onClose={() => setRecipient(null)}
        />
      )}
    </Screen>
  );
}
