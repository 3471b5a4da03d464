import { StyleSheet, View } from "react-native";
import { useSyncStatus } from "../../app/hooks";
import { Banner } from "../../components/ui";
import { spacing } from "../../theme";
import { useBridgeBanner } from "../bridges/useBridgeBanner";
import { useSuggestionsBanner } from "../contacts/suggestions/useSuggestionsBanner";
import { useNotificationPrompt } from "../notifications/useNotificationPrompt";
import { RestoreProgressBar } from "../security/RestoreProgressBar";
import { useUnverifiedBanner } from "../security/useUnverifiedBanner";

const HEALTHY_PHASES = ["initial", "updating", "live"];
const MAX_BANNER_COUNT = 2;

/** The most urgent problems, then one prompt. The connection banner above the list replaces the problems. */
export function InboxBanners() {
  const isConnected = HEALTHY_PHASES.includes(useSyncStatus().phase);
  const problems = [useBridgeBanner(), useUnverifiedBanner()];
  const notificationPrompt = useNotificationPrompt();
  const suggestionsPrompt = useSuggestionsBanner();
  const banners = [
    ...(isConnected ? problems : []),
    notificationPrompt ?? suggestionsPrompt
  ].filter(banner => banner !== null);

  return (
    <>
      {banners.slice(0, MAX_BANNER_COUNT).map(banner => (
        <View key={banner.icon} style={styles.banner}>
          <Banner {...banner} />
        </View>
      ))}
      <RestoreProgressBar style={styles.banner} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm }
});
