import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  Icon,
  RowButton,
  ScreenStateView,
  SEARCH_LIST_PROPS,
  SectionHeading,
  Separator,
  Text
} from "../../components/ui";
import { spacing } from "../../theme";
import {
  LICENSE_CATEGORIES,
  type LicenseCategory,
  type LicensedComponent
} from "./types";

interface LicenseListProps {
  components: LicensedComponent[];
  query: string;
}

/** A category stands for its heading. */
type ListItem = LicenseCategory | LicensedComponent;

function buildListItems({ components, query }: LicenseListProps): ListItem[] {
  const matches = components.filter(({ name, license }) =>
    `${name} ${license}`.toLowerCase().includes(query.toLowerCase())
  );
  return LICENSE_CATEGORIES.flatMap(category => {
    const rows = matches.filter(component => component.category === category);
    return rows.length > 0 ? [category, ...rows] : [];
  });
}

export function LicenseList(props: LicenseListProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const items = buildListItems(props);

  function renderItem({ item }: { item: ListItem }) {
    if (typeof item !== "string") return <LicenseRow component={item} />;
    return <SectionHeading title={t(`licenses.categories.${item}`)} />;
  }

  if (items.length === 0)
    return (
      <ScreenStateView
        icon="search-outline"
        title={t("licenses.empty", { query: props.query })}
      />
    );
  return (
    <FlashList
      {...SEARCH_LIST_PROPS}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => (typeof item === "string" ? item : item.name)}
      getItemType={item => (typeof item === "string" ? "heading" : "row")}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    />
  );
}

function LicenseRow({ component }: { component: LicensedComponent }) {
  const navigation = useNavigation();
  const { name, license } = component;
  return (
    <>
      <RowButton
        aria-label={`${name}, ${license}`}
        onPress={() => navigation.navigate("License", { name })}
        style={styles.row}
      >
        <View style={styles.rowText}>
          <Text variant="label">{name}</Text>
          <Text variant="footnote" color="textSecondary">
            {license}
          </Text>
        </View>
        <Icon name="chevron-forward" color="textTertiary" />
      </RowButton>
      <Separator inset={spacing.lg} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm
  },
  rowText: { flex: 1 }
});
