import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { InlineButton, Text } from "../../../components/ui";
import { spacing, type ColorToken } from "../../../theme";

const COLLAPSED_LINE_COUNT = 4;
/** More than `COLLAPSED_LINE_COUNT` lines of a bubble hold, so that the button always reveals text. */
const COLLAPSIBLE_LENGTH = 190;

export function TranscriptText({
  text,
  linkColor
}: {
  text: string;
  linkColor: ColorToken;
}) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = text.length > COLLAPSIBLE_LENGTH;
  return (
    <>
      <Text
        variant="snippet"
        numberOfLines={
          isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined
        }
        style={styles.text}
      >
        {text.charAt(0).toUpperCase() + text.slice(1)}
      </Text>
      {isCollapsible && (
        <InlineButton
          label={t(
            isExpanded ? "transcription.showLess" : "transcription.showMore"
          )}
          color={linkColor}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ text: { marginTop: spacing.xs } });
