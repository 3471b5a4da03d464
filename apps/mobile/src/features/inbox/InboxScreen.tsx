import type { InboxFilter } from "@sheaf/core/threads";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSyncStatus } from "../../app/hooks";
import {
  Banner,
  LargeHeader,
  Screen,
  Spinner,
  Text
} from "../../components/ui";
import { spacing } from "../../theme";
import { useBridgeBanner } from "../bridges/useBridgeBanner";
import { useFirstRunRedirect } from "../bridges/useFirstRunRedirect";
import { NewChatButton } from "../contacts/new-chat/NewChatButton";
import { SuggestionsBanner } from "../contacts/suggestions/SuggestionsBanner";
import { useNotificationPrompt } from "../notifications/useNotificationPrompt";
import { SearchButton } from "../search/SearchButton";
import { RestoreProgressBar } from "../security/RestoreProgressBar";
import { useUnverifiedBanner } from "../security/useUnverifiedBanner";
import { FilteredThreads } from "./FilteredThreads";
import { InboxFilters } from "./InboxFilters";
import { UrgentBanner } from "./UrgentBanner";

const NO_FILTER: InboxFilter = { kind: "all" };

export function InboxScreen() {
  const { t } = useTranslation();
  const { phase } = useSyncStatus();
  const [filter, setFilter] = useState(NO_FILTER);
  const unverifiedBanner = useUnverifiedBanner();
  const bridgeBanner = useBridgeBanner();
  const notificationPrompt = useNotificationPrompt();
  useFirstRunRedirect();
  const isUpdating = phase === "initial" || phase === "updating";

  return (
    <Screen>
      <LargeHeader
        title={t("inbox.title")}
        accessory={
          <>
            {isUpdating && <UpdatingIndicator />}
            <NewChatButton />
          </>
        }
      />
      <SearchButton />
      <InboxFilters filter={filter} onChange={setFilter} />
      <UrgentBanner candidates={[unverifiedBanner, bridgeBanner]} />
      {notificationPrompt ? (
        <View style={styles.banner}>
          <Banner {...notificationPrompt} />
        </View>
      ) : (
        <SuggestionsBanner />
      )}
      <RestoreProgressBar style={styles.banner} />
      <FilteredThreads
        key={filter.kind === "network" ? filter.network : filter.kind}
        filter={filter}
        onClearFilter={() => setFilter(NO_FILTER)}
      />
    </Screen>
  );
}

function UpdatingIndicator() {
  const { t } = useTranslation();
  return (
    <View style={styles.updating}>
      <Spinner />
      <Text variant="footnote" color="textSecondary">
        {t("inbox.updating")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  updating: { flexDirection: "row", alignItems: "center", gap: spacing.sm }
});
