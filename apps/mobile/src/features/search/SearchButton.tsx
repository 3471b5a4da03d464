import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { Icon, Text } from "../../components/ui";
import {
  createThemedStyles,
  iconSizes,
  MIN_TOUCH_TARGET,
  pressedStyle,
  radii,
  spacing
} from "../../theme";

/** Looks like a search field, and opens the screen that has the real one. */
export function SearchButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={t("search.title")}
      onPress={() => navigation.navigate("Search")}
      style={({ pressed }) => [styles.field, pressed && pressedStyle]}
    >
      <Icon name="search" size={iconSizes.small} />
      <Text color="textTertiary">{t("search.title")}</Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.smPlus,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.xsPlus,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.controlBackground
  }
}));
