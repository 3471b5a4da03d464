import { WrongBridgeError } from "@sheaf/core/contacts";
import {
  hasStatus,
  isPlainHttpAddress,
  parseServerAddress
} from "@sheaf/core/matrix";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSession } from "../../../app/hooks";
import { ConnectionBanner } from "../../../components/ConnectionBanner";
import { getNetworkName } from "../../../components/network";
import { ConfirmationSheet, Screen, StackHeader } from "../../../components/ui";
import type { RootScreenProps } from "../../../navigation/routes";
import { FieldEditor } from "../FieldEditor";

function getErrorKey(error: unknown) {
  if (error instanceof WrongBridgeError) return "wrongBridge";
  return hasStatus(error, 401) ? "unauthorized" : "unreachable";
}

/** Edits the provisioning URL from which a bridge's contact list is read. */
export function ContactListScreen({
  route,
  navigation
}: RootScreenProps<"ContactList">) {
  const { botUserId, network, url } = route.params;
  const { t } = useTranslation();
  const { contacts } = useSession();
  const [text, setText] = useState(url ?? "");
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const address = parseServerAddress(text);
  const saveMutation = useMutation({
    mutationFn: () =>
      contacts.setContactListUrl(botUserId, address?.baseUrl ?? null),
    onError: error =>
      setErrorMessage(t(`contacts.contactList.errors.${getErrorKey(error)}`))
  });

  function changeText(nextText: string) {
    setText(nextText);
    setErrorMessage(undefined);
  }

  function saveAddress() {
    setIsSheetVisible(false);
    setErrorMessage(undefined);
    saveMutation.mutate();
  }

  function submitAddress() {
    if (!address && text.trim() !== "")
      setErrorMessage(t("contacts.contactList.errors.invalid"));
    else if (address && isPlainHttpAddress(address)) setIsSheetVisible(true);
    else saveAddress();
  }

  return (
    <Screen>
      <StackHeader
        title={t("contacts.contactList.title", {
          network: getNetworkName(network)
        })}
        onBack={() => navigation.goBack()}
      />
      <ConnectionBanner />
      <FieldEditor
        label={t("contacts.contactList.address")}
        hint={t("contacts.contactList.hint")}
        icon="link-outline"
        placeholder={t("contacts.contactList.placeholder")}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        savedValue={url ?? ""}
        saveStatus={saveMutation.status}
        error={errorMessage}
        onChangeText={changeText}
        onSave={submitAddress}
      />
      <ConfirmationSheet
        destructive
        visible={isSheetVisible}
        title={t("contacts.contactList.plainHttpTitle")}
        message={t("contacts.contactList.plainHttpMessage")}
        confirmLabel={t("contacts.contactList.plainHttpConfirm")}
        onConfirm={saveAddress}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}
