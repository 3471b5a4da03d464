import { StyleSheet, View } from "react-native";
import { useSyncStatus } from "../../app/hooks";
import { ConnectionBanner } from "../../components/ConnectionBanner";
import { Banner, type BannerProps } from "../../components/ui";
import { spacing } from "../../theme";

const HEALTHY_PHASES = ["initial", "updating", "live"];

interface UrgentBannerProps {
  /** Most urgent first. An entry is null while its problem does not exist. */
  candidates: readonly (BannerProps | null)[];
}

/** Shows one banner at most: a connection problem, or else the first candidate. */
export function UrgentBanner({ candidates }: UrgentBannerProps) {
  const { phase } = useSyncStatus();
  if (!HEALTHY_PHASES.includes(phase)) return <ConnectionBanner />;

  const banner = candidates.find(candidate => candidate !== null);
  return (
    banner && (
      <View style={styles.container}>
        <Banner {...banner} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm }
});
