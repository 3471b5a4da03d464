import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  LoadErrorView,
  PageContent,
  Screen,
  ScreenStateView,
  SkeletonPulse,
  StackHeader,
  Text
} from "../../../components/ui";
import type { RootScreenProps } from "../../../navigation/routes";
import { createThemedStyles, radii, spacing } from "../../../theme";
import { SuggestionCard } from "./SuggestionCard";
import { useSuggestions } from "./useSuggestions";

export function MergeSuggestionsScreen({
  navigation
}: RootScreenProps<"MergeSuggestions">) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader
        title={t("contacts.suggestions.title")}
        onBack={() => navigation.goBack()}
      />
      <SuggestionCards />
    </Screen>
  );
}

function SuggestionCards() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data, dataUpdatedAt, isError, refetch } = useSuggestions();
  if (isError) {
    return (
      <LoadErrorView
        title={t("contacts.suggestions.error")}
        onRetry={refetch}
      />
    );
  }
  if (!data) {
    return (
      <PageContent>
        <SkeletonPulse style={styles.placeholders}>
          <View style={styles.placeholder} />
          <View style={styles.placeholder} />
        </SkeletonPulse>
      </PageContent>
    );
  }
  if (data.totalCount === 0) {
    return (
      <ScreenStateView
        icon="checkmark-done-outline"
        title={t("contacts.suggestions.empty")}
        description={t("contacts.suggestions.emptyDescription")}
      />
    );
  }

  const remainingCount = data.totalCount - data.suggestions.length;
  return (
    <PageContent>
      <Text variant="snippet" color="textSecondary">
        {t("contacts.suggestions.introduction")}
      </Text>
      {data.suggestions.map(suggestion => (
        <SuggestionCard
          key={suggestion.id}
          suggestion={suggestion}
          listedTs={dataUpdatedAt}
        />
      ))}
      {remainingCount > 0 && (
        <Text variant="footnote" color="textSecondary" align="center">
          {t("contacts.suggestions.remaining", { count: remainingCount })}
        </Text>
      )}
    </PageContent>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  placeholders: { gap: spacing.lg },
  placeholder: {
    height: 224,
    borderRadius: radii.card,
    backgroundColor: colors.controlBackground
  }
}));
