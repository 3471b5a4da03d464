import type { PhoneContact } from "@sheaf/core/contacts";
import { formatHandle } from "@sheaf/core/threads";
import { getNetworkName, NetworkTile } from "../../../components/network";
import { Avatar, Spinner } from "../../../components/ui";
import { i18n } from "../../../i18n";
import { avatarSizes } from "../../../theme";
import { IconCircle } from "../IconCircle";
import { type PickerItem } from "../picker/PickerList";
import { type Destination } from "./destinations";

export function createDestinationItem(
  { network, botUserId, handle }: Destination,
  pendingDestination: Destination | null,
  onPress: () => void
): PickerItem {
  return {
    key: `${botUserId} ${handle}`,
    row: {
      leading: <NetworkTile network={network} />,
      title: i18n.t("contacts.newChat.message", {
        recipient: formatHandle(handle)
      }),
      subtitle: i18n.t("contacts.newChat.onNetwork", {
        network: getNetworkName(network)
      }),
      trailing: pendingDestination?.handle === handle &&
        pendingDestination.botUserId === botUserId && <Spinner />,
      onPress
    }
  };
}

export function createContactItem(
  { phone, name, photoUri }: PhoneContact,
  pendingDestination: Destination | null,
  onPress: () => void
): PickerItem {
  return {
    key: phone,
    row: {
      leading: (
        <Avatar
          name={name}
          colorKey={phone}
          mxcUrl={null}
          photoUri={photoUri}
          size={avatarSizes.compact}
        />
      ),
      title: name,
      subtitle: formatHandle(phone),
      trailing: pendingDestination?.handle === phone && <Spinner />,
      onPress
    }
  };
}

export function createGroupItem(onPress: () => void): PickerItem {
  return {
    key: "newGroup",
    row: {
      leading: <IconCircle icon="people-outline" />,
      title: i18n.t("contacts.newGroup.title"),
      onPress
    }
  };
}

export function addHeading(heading: string, items: PickerItem[]): PickerItem[] {
  return items.length > 0 ? [{ key: heading, heading }, ...items] : [];
}
