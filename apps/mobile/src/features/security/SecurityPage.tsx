import { useNavigation } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsServerReachable } from "../../app/hooks";
import { ConnectionBanner } from "../../components/ConnectionBanner";
import {
  Banner,
  Screen,
  ScreenStateView,
  SkeletonPulse,
  StackHeader
} from "../../components/ui";
import {
  createThemedStyles,
  MAX_CONTENT_WIDTH,
  radii,
  spacing
} from "../../theme";

/** Keeps the button below the focused field above the keyboard. */
const KEYBOARD_OFFSET = 112;

interface SecurityPageProps<Data> {
  title: string;
  errorTitle: string;
  query: UseQueryResult<Data>;
  placeholderCount: number;
  children: (data: Data) => ReactNode;
}

/** A settings page whose content comes from the homeserver, with its loading, error and offline states. */
export function SecurityPage<Data>({
  title,
  errorTitle,
  query,
  placeholderCount,
  children
}: SecurityPageProps<Data>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isReachable = useIsServerReachable();
  const retryAction = {
    label: t("common.retry"),
    onPress: () => void query.refetch()
  };

  function renderContent() {
    if (query.data !== undefined) {
      return (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_OFFSET}
          keyboardShouldPersistTaps="handled"
        >
          <View style={[styles.content, { marginBottom: insets.bottom }]}>
            {query.isError && isReachable && (
              <Banner
                tone="error"
                icon="alert-circle-outline"
                message={errorTitle}
                action={retryAction}
              />
            )}
            {children(query.data)}
          </View>
        </KeyboardAwareScrollView>
      );
    }
    if (!isReachable)
      return (
        <ScreenStateView
          icon="cloud-offline-outline"
          title={errorTitle}
          description={t("security.loadsWhenOnline")}
        />
      );
    if (query.isError)
      return (
        <ScreenStateView
          tone="error"
          icon="alert-circle-outline"
          title={errorTitle}
          action={retryAction}
        />
      );
    return (
      <SkeletonPulse style={styles.content}>
        {Array.from({ length: placeholderCount }, (_, index) => (
          <View key={index} style={styles.placeholder} />
        ))}
      </SkeletonPulse>
    );
  }

  return (
    <Screen>
      <StackHeader title={title} onBack={() => navigation.goBack()} />
      <ConnectionBanner />
      {renderContent()}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH + 2 * spacing.lg,
    alignSelf: "center",
    gap: spacing.mdPlus,
    padding: spacing.lg,
    paddingTop: spacing.sm
  },
  placeholder: {
    height: 96,
    borderRadius: radii.card,
    backgroundColor: colors.controlBackground
  }
}));
