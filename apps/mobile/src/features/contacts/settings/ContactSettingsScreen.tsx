import { useNavigation } from "@react-navigation/native";
import type { ContactListStatus } from "@sheaf/core/contacts";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSession } from "../../../app/hooks";
import { getNetworkName, NetworkTile } from "../../../components/network";
import { PermissionRefusedSheet } from "../../../components/PermissionRefusedSheet";
import {
  Banner,
  IconTile,
  PageContent,
  Screen,
  SettingsGroup,
  SettingsRow,
  Spinner,
  StackHeader,
  SwitchRow,
  useSnackbar
} from "../../../components/ui";
import type { RootScreenProps } from "../../../navigation/routes";
import { useAddressBook } from "./useAddressBook";

export function ContactSettingsScreen({
  navigation
}: RootScreenProps<"ContactSettings">) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader
        title={t("contacts.settings.title")}
        onBack={() => navigation.goBack()}
      />
      <PageContent>
        <AddressBookSection />
        <ContactListSection />
      </PageContent>
    </Screen>
  );
}

function AddressBookSection() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { isEnabled, mutation } = useAddressBook();
  const [isPermissionRefused, setIsPermissionRefused] = useState(false);

  function setEnabled(shouldEnable: boolean) {
    mutation.mutate(shouldEnable ? "enable" : "disable", {
      onSuccess: isInUse => setIsPermissionRefused(shouldEnable && !isInUse),
      onError: () =>
        showSnackbar({
          message: t(
            shouldEnable
              ? "contacts.settings.addressBookFailed"
              : "contacts.saveFailed"
          )
        })
    });
  }

  return (
    <>
      <SettingsGroup footer={t("contacts.settings.addressBookPrivacy")}>
        <SwitchRow
          leading={<IconTile icon="book-outline" tint="orange" />}
          title={t("contacts.settings.addressBook")}
          description={t("contacts.settings.addressBookDescription")}
          value={
            mutation.isPending ? mutation.variables === "enable" : isEnabled
          }
          onValueChange={setEnabled}
        />
      </SettingsGroup>
      <PermissionRefusedSheet
        permission="contacts"
        visible={isPermissionRefused}
        onClose={() => setIsPermissionRefused(false)}
      />
    </>
  );
}

function ContactListSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { contacts } = useSession();
  const {
    data: lists,
    isError,
    refetch
  } = useQuery({
    queryKey: ["contacts", "lists"],
    queryFn: () => contacts.getContactLists(),
    gcTime: 0
  });

  function describeList({ url, hasFailed, contactCount }: ContactListStatus) {
    if (!url) return t("contacts.settings.notSetUp");
    return hasFailed
      ? t("contacts.settings.failed")
      : t("contacts.settings.numberCount", { count: contactCount });
  }

  function openList({ botUserId, network, url }: ContactListStatus) {
    navigation.navigate("ContactList", { botUserId, network, url });
  }

  if (isError) {
    return (
      <Banner
        tone="error"
        icon="alert-circle-outline"
        message={t("contacts.settings.listsError")}
        action={{ label: t("common.retry"), onPress: () => void refetch() }}
      />
    );
  }
  if (!lists) return <Spinner />;
  if (lists.length === 0) return null;
  return (
    <SettingsGroup
      label={t("contacts.settings.lists")}
      footer={t("contacts.settings.listsDescription")}
    >
      {lists.map(list => (
        <SettingsRow
          key={list.botUserId}
          leading={<NetworkTile network={list.network} />}
          title={getNetworkName(list.network)}
          value={describeList(list)}
          onPress={() => openList(list)}
        />
      ))}
    </SettingsGroup>
  );
}
