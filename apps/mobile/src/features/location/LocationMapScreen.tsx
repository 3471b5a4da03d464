import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePlatform } from "../../app/hooks";
import { Button, Screen, StackHeader } from "../../components/ui";
import type { RootScreenProps } from "../../navigation/routes";
import { MAX_CONTENT_WIDTH, spacing } from "../../theme";
import { LocationSummary } from "./LocationSummary";
import { useLocationActions } from "./useLocationActions";

/** The only screen that requests map tiles. */
export function LocationMapScreen({
  route,
  navigation
}: RootScreenProps<"LocationMap">) {
  const { location } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { LocationMap } = usePlatform();
  const { openAction, copyAction } = useLocationActions(location);
  return (
    <Screen>
      <StackHeader
        title={t("location.title")}
        onBack={() => navigation.goBack()}
      />
      <View style={styles.map}>
        {LocationMap && <LocationMap {...location} />}
      </View>
      <View style={[styles.details, { marginBottom: insets.bottom }]}>
        <LocationSummary location={location} />
        <Button {...openAction} icon="navigate-outline" />
        <Button {...copyAction} icon="copy-outline" variant="secondary" />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  details: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.sm
  }
});
