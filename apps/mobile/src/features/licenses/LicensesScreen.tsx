import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import {
  ListSkeleton,
  LoadErrorView,
  Screen,
  SearchField,
  StackHeader
} from "../../components/ui";
import type { RootScreenProps } from "../../navigation/routes";
import { spacing } from "../../theme";
import { LicenseList } from "./LicenseList";
import { useLicenses } from "./useLicenses";

export function LicensesScreen({ navigation }: RootScreenProps<"Licenses">) {
  const { t } = useTranslation();
  const { data, status, refetch } = useLicenses();
  const [query, setQuery] = useState("");
  return (
    <Screen>
      <StackHeader
        title={t("licenses.title")}
        onBack={() => navigation.goBack()}
      />
      <View style={styles.search}>
        <SearchField
          placeholder={t("licenses.search")}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {status === "pending" && <ListSkeleton />}
        {status === "error" && (
          <LoadErrorView title={t("licenses.error")} onRetry={refetch} />
        )}
        {data && (
          // The key scrolls each new result to its top.
          <LicenseList
            key={query}
            components={data.components}
            query={query.trim()}
          />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  content: { flex: 1 }
});
