import {
  isDisplayStep,
  isOngoingStep,
  type LoginRequest
} from "@sheaf/core/bridge-management";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useObservable, usePlatform, useSession } from "../../../app/hooks";
import { ConnectionBanner } from "../../../components/ConnectionBanner";
import { getNetworkName } from "../../../components/network";
import {
  Button,
  BusyLine,
  PageContent,
  Screen,
  SettingsGroup,
  StackHeader,
  useAnnouncement
} from "../../../components/ui";
import type { RootScreenProps } from "../../../navigation/routes";
import { BridgeRow } from "../BridgeRow";
import { formatBotText } from "./bot-text";
import { BotInstruction } from "./BotInstruction";
import { BotMessageLog } from "./BotMessageLog";
import { BotReplyField } from "./BotReplyField";
import { CodePlaceholder, DisplayedCode } from "./DisplayedCode";
import { FlowAlternatives, FlowList } from "./FlowChoice";
import { LoginInputForm } from "./LoginInputForm";
import { LoginOutcome } from "./LoginOutcome";
import { SecretNotice } from "./SecretNotice";

/** Runs a login for as long as the screen is open. */
function useLoginAttempt(request: LoginRequest) {
  const { bridges } = useSession();
  const [attempt] = useState(() => bridges.createLoginAttempt(request));
  useEffect(() => {
    attempt.startLogin();
    return () => attempt.cancelLogin();
  }, [attempt]);
  return attempt;
}

export function ConnectNetworkScreen({
  route,
  navigation
}: RootScreenProps<"ConnectNetwork">) {
  const { botUserId, network } = route.params;
  const { t } = useTranslation();
  const platform = usePlatform();
  const attempt = useLoginAttempt(route.params);
  const { step, messages } = useObservable(attempt.progress);
  const instruction = "instruction" in step ? step.instruction : null;
  useAnnouncement(formatBotText(instruction ?? ""));

  useEffect(() => {
    if (step.kind === "connected") platform.triggerHaptic("success");
  }, [step.kind, platform]);

  return (
    <Screen>
      <StackHeader
        title={t("connect.title", { network: getNetworkName(network) })}
        onBack={() => navigation.goBack()}
      />
      <ConnectionBanner />
      {isOngoingStep(step) || step.kind === "chooseFlow" ? (
        <PageContent>
          <SettingsGroup>
            <BridgeRow bridge={{ botUserId, network, state: "connecting" }} />
          </SettingsGroup>
          {step.kind === "waiting" && (
            <CodePlaceholder>
              <BusyLine label={t("connect.waiting")} />
            </CodePlaceholder>
          )}
          {isDisplayStep(step) && (
            <DisplayedCode attempt={attempt} step={step} network={network} />
          )}
          {"image" in step && (
            <BotInstruction text={step.instruction} image={step.image} />
          )}
          {step.kind === "input" && (
            <LoginInputForm
              key={step.field.name}
              attempt={attempt}
              step={step}
            />
          )}
          {step.kind === "message" && (
            <>
              <BotReplyField attempt={attempt} />
              <SecretNotice attempt={attempt} />
            </>
          )}
          {step.kind === "chooseFlow" && (
            <FlowList
              attempt={attempt}
              network={network}
              label={t("connect.flows.title")}
            />
          )}
          {"instruction" in step && (
            <FlowAlternatives attempt={attempt} network={network} />
          )}
          <BotMessageLog messages={messages}>
            {step.kind !== "message" && step.kind !== "waiting" && (
              <BotReplyField attempt={attempt} />
            )}
          </BotMessageLog>
          <Button
            label={t("common.cancel")}
            variant="text"
            onPress={() => navigation.goBack()}
          />
        </PageContent>
      ) : (
        <LoginOutcome attempt={attempt} step={step} network={network} />
      )}
    </Screen>
  );
}
