import type { InboxFilter } from "@sheaf/core/threads";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSyncStatus } from "../../app/hooks";
import { ConnectionBanner } from "../../components/ConnectionBanner";
import { LargeHeader, Screen, Spinner, Text } from "../../components/ui";
import { spacing } from "../../theme";
import { useFirstRunRedirect } from "../bridges/useFirstRunRedirect";
import { NewChatButton } from "../contacts/new-chat/NewChatButton";
import { SearchButton } from "../search/SearchButton";
import { FilteredThreads } from "./FilteredThreads";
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
      <ConnectionBanner />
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
      <Text
        variant="footnote"
        color="textSecondary"
        numberOfLines={1}
        style={styles.label}
      >
        {t("inbox.updating")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Takes only the free width, so that the header keeps its height with large text.
  updating: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm
  },
  label: { flexShrink: 1 }
});
