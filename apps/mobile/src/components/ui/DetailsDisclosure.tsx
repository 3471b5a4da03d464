import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  createThemedStyles,
  MONOSPACE_FONT,
  radii,
  spacing
} from "../../theme";
import { InlineButton } from "./InlineButton";
import { Text } from "./Text";

/** Keeps the technical text of an error behind a button. */
export function DetailsDisclosure({ details }: { details: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={!isExpanded && styles.collapsed}>
      <InlineButton
        label={t(isExpanded ? "common.hideDetails" : "common.details")}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Text
          selectable
          variant="caption"
          weight="400"
          color="textSecondary"
          style={styles.details}
        >
          {details}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Offsets the part of the button's touch target that extends below its label.
  collapsed: { marginBottom: -spacing.md },
  details: {
    padding: spacing.md,
    borderRadius: radii.banner,
    backgroundColor: colors.controlBackground,
    fontFamily: MONOSPACE_FONT
  }
}));
