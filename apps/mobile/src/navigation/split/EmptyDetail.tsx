import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ScreenStateView } from "../../components/ui";
import { Wallpaper } from "../../features/thread/Wallpaper";
import { createThemedStyles, radii, shadows, spacing } from "../../theme";
import { TAB_ICONS, type TabName } from "../tabs";

const CARD_WIDTH = 320;

export function EmptyDetail({ tabName }: { tabName: TabName }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.pane}>
      <Wallpaper />
      <View style={styles.card}>
        <ScreenStateView
          icon={`${TAB_ICONS[tabName]}-outline`}
          title={t(`app.emptyDetail.${tabName}.title`)}
          description={t(`app.emptyDetail.${tabName}.description`)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pane: { flex: 1, alignItems: "center", justifyContent: "center" },
  card: {
    width: CARD_WIDTH,
    flexShrink: 1,
    paddingVertical: spacing.sm,
    borderRadius: radii.group,
    backgroundColor: colors.cardBackground,
    boxShadow: shadows.bubble
  }
}));
