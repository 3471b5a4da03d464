import type { Network } from "@sheaf/core/bridges";
import type { ChatQuery } from "@sheaf/core/contacts";
import { StyleSheet, View } from "react-native";
import { NetworkFilterChips } from "../../../components/network";
import { ChipRow, SearchField } from "../../../components/ui";
import { spacing } from "../../../theme";

interface PickerFiltersProps {
  placeholder: string;
  networks: readonly Network[];
  query: ChatQuery;
  onChangeQuery: (query: ChatQuery) => void;
}

export function PickerFilters({
  placeholder,
  networks,
  query,
  onChangeQuery
}: PickerFiltersProps) {
  return (
    <View>
      <View style={styles.field}>
        <SearchField
          autoFocus
          placeholder={placeholder}
          value={query.text}
          onChangeText={text => onChangeQuery({ ...query, text })}
        />
      </View>
      {networks.length > 1 && (
        <ChipRow>
          <NetworkFilterChips
            networks={networks}
            selectedNetwork={query.network}
            onSelect={network => onChangeQuery({ ...query, network })}
          />
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs }
});
