import type { Network } from "@sheaf/core/bridges";
import type { ChatQuery } from "@sheaf/core/contacts";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { getNetworkName, NetworkGlyph } from "../../../components/network";
import { Chip, SearchField } from "../../../components/ui";
import { iconSizes, spacing } from "../../../theme";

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
  const { t } = useTranslation();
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
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.chips}
        >
          {[null, ...networks].map(network => (
            <Chip
              key={network ?? "all"}
              label={
                network
                  ? getNetworkName(network)
                  : t("contacts.picker.allNetworks")
              }
              leading={
                network && (
                  <NetworkGlyph network={network} size={iconSizes.inline} />
                )
              }
              selected={network === query.network}
              onPress={() => onChangeQuery({ ...query, network })}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm
  }
});
