import type { LoginAttempt, LoginFlow } from "@sheaf/core/bridge-management";
import type { Network } from "@sheaf/core/bridges";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useObservable } from "../../../app/hooks";
import {
  Button,
  Icon,
  IconTile,
  ModalSheet,
  SettingsGroup,
  type IconName
} from "../../../components/ui";
import { i18n } from "../../../i18n";
import { DetailRow } from "../DetailRow";

const FLOW_KINDS = [
  { name: "qr", icon: "qr-code-outline", idPattern: /qr/ },
  { name: "phone", icon: "call-outline", idPattern: /phone/ },
  { name: "password", icon: "lock-closed-outline", idPattern: /password/ },
  { name: "token", icon: "key-outline", idPattern: /token|\bpat$/ },
  { name: "cookies", icon: "globe-outline", idPattern: /cookie/ }
] as const;

interface FlowChoiceProps {
  attempt: LoginAttempt;
  network: Network;
}

/** The flow that shows a code to type, for a phone that cannot scan its own screen. */
export function isPairingCodeFlow(
  network: Network,
  { id }: LoginFlow
): boolean {
  return network === "whatsapp" && id === "phone";
}

/** The bot lists IDs and descriptions, but no names. */
function describeFlow(
  network: Network,
  flow: LoginFlow
): { title: string; icon: IconName } {
  if (isPairingCodeFlow(network, flow))
    return {
      title: i18n.t("connect.flows.pairingCode"),
      icon: "keypad-outline"
    };
  const kind = FLOW_KINDS.find(({ idPattern }) => idPattern.test(flow.id));
  return kind
    ? { title: i18n.t(`connect.flows.${kind.name}`), icon: kind.icon }
    : {
        title: flow.id.charAt(0).toUpperCase() + flow.id.slice(1),
        icon: "log-in-outline"
      };
}

/** The flows other than the current one. */
export function FlowList({
  attempt,
  network,
  label
}: FlowChoiceProps & { label?: string }) {
  const { flows, flowId } = useObservable(attempt.progress);
  return (
    <SettingsGroup label={label}>
      {flows
        .filter(flow => flow.id !== flowId)
        .map(flow => {
          const { title, icon } = describeFlow(network, flow);
          return (
            <DetailRow
              key={flow.id}
              leading={<IconTile icon={icon} tint="green" />}
              title={title}
              detail={flow.description}
              trailing={<Icon name="chevron-forward" color="textTertiary" />}
              onPress={() => attempt.selectFlow(flow.id)}
            />
          );
        })}
    </SettingsGroup>
  );
}

/** Renders nothing for a bridge with one flow. Selecting a flow unmounts it, which closes its sheet. */
export function FlowAlternatives({ attempt, network }: FlowChoiceProps) {
  const { t } = useTranslation();
  const { flows } = useObservable(attempt.progress);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (flows.length < 2) return null;
  return (
    <>
      <Button
        label={t("connect.flows.others")}
        variant="text"
        compact
        onPress={() => setIsSheetVisible(true)}
      />
      <ModalSheet
        visible={isSheetVisible}
        title={t("connect.flows.others")}
        onClose={() => setIsSheetVisible(false)}
      >
        <FlowList attempt={attempt} network={network} />
      </ModalSheet>
    </>
  );
}
