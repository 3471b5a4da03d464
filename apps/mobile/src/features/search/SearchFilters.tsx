import type { SearchFilter } from "@sheaf/core/search";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSession } from "../../app/hooks";
import { NetworkFilterChips } from "../../components/network";
import { Chip, ChipRow, Icon } from "../../components/ui";
import { iconSizes } from "../../theme";
import { useChatNetworks } from "../contacts/picker/useChatSearch";
import { getThreadTitle } from "../thread/thread-title";

interface SearchFiltersProps {
  filter: SearchFilter;
  onChange: (filter: SearchFilter) => void;
}

export function SearchFilters({ filter, onChange }: SearchFiltersProps) {
  const { t } = useTranslation();
  const { threads } = useSession();
  const chatNetworks = useChatNetworks();
  const { threadId } = filter;
  const { data: thread } = useQuery({
    queryKey: ["thread", threadId, "searchFilter"],
    queryFn: threadId ? () => threads.getThread(threadId) : skipToken,
    gcTime: 0
  });
  const networks = threadId ? (thread?.networks ?? []) : chatNetworks;
  if (!thread && networks.length < 2) return null;

  return (
    <ChipRow>
      {thread && (
        <View style={styles.threadChip}>
          <Chip
            tone="accent"
            label={t("search.threadFilter", { name: getThreadTitle(thread) })}
            accessibilityLabel={t("search.removeThreadFilter", {
              name: getThreadTitle(thread)
            })}
            trailing={
              <Icon name="close" size={iconSizes.inline} color="linkText" />
            }
            onPress={() => onChange({ ...filter, threadId: null })}
          />
        </View>
      )}
      {networks.length > 1 && (
        <NetworkFilterChips
          networks={networks}
          selectedNetwork={filter.network}
          onSelect={network => onChange({ ...filter, network })}
        />
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ threadChip: { maxWidth: 200 } });
