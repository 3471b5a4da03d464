import { useTranslation } from "react-i18next";
import { usePlatform, useSession } from "../../app/hooks";
import { ListPaneConnectionBanner } from "../../components/ConnectionBanner";
import {
  IconTile,
  LargeHeader,
  PageContent,
  Screen,
  SettingsGroup,
  SettingsRow,
  Text
} from "../../components/ui";
import { SignOutButton } from "../auth/SignOutButton";
import { ContactSettingsRow } from "../contacts/settings/ContactSettingsRow";
import { StorageRow } from "../media/StorageRow";
import { NotificationSettingsRow } from "../notifications/NotificationSettingsRow";
import { SearchSettingsGroup } from "../search/SearchSettingsGroup";
import { SecuritySettingsGroup } from "../security/SecuritySettingsGroup";
import { SignOutWarnings } from "../security/SignOutWarnings";
import { TranscriptionSettingsRow } from "../voice/settings/TranscriptionSettingsRow";
import { AboutSettingsGroup } from "./AboutSettingsGroup";
import { AppearanceRow } from "./AppearanceRow";
import { PrivacySettingsGroup } from "./PrivacySettingsGroup";
import { ProfileSummary } from "./ProfileSummary";

export function SettingsScreen() {
  const { t } = useTranslation();
  const { appVersion } = usePlatform();
  const { account } = useSession();
  return (
    <Screen>
      <LargeHeader title={t("settings.title")} />
      <ListPaneConnectionBanner />
      <PageContent>
        <ProfileSummary />
        <SettingsGroup label={t("settings.preferences")}>
          <NotificationSettingsRow />
          <AppearanceRow />
          <ContactSettingsRow />
          <TranscriptionSettingsRow />
          <StorageRow />
        </SettingsGroup>
        <PrivacySettingsGroup />
        <SecuritySettingsGroup />
        <SearchSettingsGroup />
        <SettingsGroup label={t("settings.account.title")}>
          <SettingsRow
            leading={<IconTile icon="globe-outline" tint="green" />}
            title={t("settings.account.server")}
            value={account.homeserver.name}
          />
          <SettingsRow
            leading={<IconTile icon="phone-portrait-outline" tint="blue" />}
            title={t("settings.account.deviceId")}
            value={account.deviceId}
          />
        </SettingsGroup>
        <AboutSettingsGroup />
        <SignOutButton
          label={t("settings.signOut")}
          variant="destructive"
          warnings={<SignOutWarnings />}
        />
        <Text variant="caption" color="textTertiary" align="center">
          {t("settings.version", { version: appVersion })}
        </Text>
      </PageContent>
    </Screen>
  );
}
