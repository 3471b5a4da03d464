import type { InboxFilter } from "@sheaf/core/threads";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSyncStatus } from "../../app/hooks";
import { LargeHeader, Screen, Spinner, Text } from "../../components/ui";
import { spacing } from "../../theme";
import { useFirstRunRedirect } from "../bridges/useFirstRunRedirect";
import { NewChatButton } from "../contacts/new-chat/NewChatButton";
import { SearchButton } from "../search/SearchButton";
import { FilteredThreads } from "./FilteredThreads";
import { InboxBanners } from "./InboxBanners";
import { InboxFilters } from "./InboxFilters";

const NO_FILTER: InboxFilter = { kind: "all" };

export function InboxScreen() {
  const { t } = useTranslation();
  const { phase } = useSyncStatus();
  const [filter, setFilter] = useState(NO_FILTER);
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
      <InboxBanners />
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
  updating: { flexDirection: "row", alignItems: "center", gap: spacing.sm }
});
