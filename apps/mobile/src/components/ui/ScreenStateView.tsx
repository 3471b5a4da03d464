import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { createThemedStyles, iconSizes, radii, spacing } from "../../theme";
import type { Action } from "./action";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface ScreenStateViewProps {
  icon: IconName;
  title: string;
  description?: string;
  action?: Action;
  tone?: "default" | "error";
  /** Shown below the action. */
  children?: ReactNode;
}

/** Fills a screen that is empty or has failed to load. */
export function ScreenStateView({
  icon,
  title,
  description,
  action,
  tone = "default",
  children
}: ScreenStateViewProps) {
  const styles = useStyles();
  const isError = tone === "error";
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={[styles.circle, isError && styles.errorCircle]}>
        <Icon
          name={icon}
          size={iconSizes.large}
          color={isError ? "error" : "linkText"}
        />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {description !== undefined && (
        <Text
          variant="snippet"
          color="textSecondary"
          align="center"
          style={styles.description}
        >
          {description}
        </Text>
      )}
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.xxl
  },
  circle: {
    width: 72,
    height: 72,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.primaryContainer
  },
  errorCircle: { backgroundColor: colors.errorContainer },
  description: { maxWidth: 280 },
  action: { minWidth: 160, marginTop: spacing.lg }
}));
