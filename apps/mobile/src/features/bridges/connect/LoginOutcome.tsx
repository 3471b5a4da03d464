import { StackActions, useNavigation } from "@react-navigation/native";
import type { LoginAttempt, LoginStep } from "@sheaf/core/bridge-management";
import type { Network } from "@sheaf/core/bridges";
import { useTranslation } from "react-i18next";
import { getNetworkName } from "../../../components/network";
import { ScreenStateView, useAnnouncement } from "../../../components/ui";
import { i18n } from "../../../i18n";
import { formatBotText } from "./bot-text";
import { FlowAlternatives } from "./FlowChoice";

interface LoginOutcomeProps {
  attempt: LoginAttempt;
  step: LoginStep;
  network: Network;
}

function describeOutcome(step: LoginStep, network: Network) {
  if (step.kind === "connected" || step.kind === "expired")
    return {
      title: i18n.t(`connect.${step.kind}.title`),
      description: i18n.t(`connect.${step.kind}.description`, {
        network: getNetworkName(network)
      })
    };
  if (step.kind === "failed")
    return {
      title: i18n.t("connect.failedTitle"),
      description: formatBotText(step.reason)
    };
  const cause = step.kind === "unavailable" ? step.cause : null;
  const key =
    cause === "notResponding" || cause === "notPermitted"
      ? cause
      : "unreachable";
  return {
    title: i18n.t(`connect.unavailable.${key}.title`),
    description: i18n.t(`connect.unavailable.${key}.description`)
  };
}

/** A login that has ended. */
export function LoginOutcome({ attempt, step, network }: LoginOutcomeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const restartLogin = () => attempt.startLogin();
  const openInbox = () =>
    navigation.dispatch(StackActions.popTo("Tabs", { screen: "Inbox" }));
  const outcome = describeOutcome(step, network);
  useAnnouncement(outcome.title);

  if (step.kind === "connected") {
    return (
      <ScreenStateView
        icon="checkmark"
        {...outcome}
        action={{ label: t("connect.connected.action"), onPress: openInbox }}
      />
    );
  }
  if (step.kind === "expired") {
    return (
      <ScreenStateView
        icon="time-outline"
        {...outcome}
        action={{ label: t("connect.expired.action"), onPress: restartLogin }}
      >
        <FlowAlternatives attempt={attempt} network={network} />
      </ScreenStateView>
    );
  }
  return (
    <ScreenStateView
      tone="error"
      icon="alert-circle-outline"
      {...outcome}
      action={{ label: t("connect.tryAgain"), onPress: restartLogin }}
    >
      {step.kind === "failed" && (
        <FlowAlternatives attempt={attempt} network={network} />
      )}
    </ScreenStateView>
  );
}
