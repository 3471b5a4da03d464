import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { usePlatform, useSession, useSyncStatus } from "../../app/hooks";

export const FIRST_RUN_KEY = "hasCheckedFirstBridge";

/** Once, after the first sync, opens Bridges if the user has no network connected. */
export function useFirstRunRedirect(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { settingsStore } = usePlatform();
  const { bridges, invites } = useSession();
  const { phase } = useSyncStatus();

  const { data: hasNetwork } = useQuery({
    queryKey: ["firstRun"],
    enabled: phase === "live" && !settingsStore.getString(FIRST_RUN_KEY),
    async queryFn() {
      const { queuedChats, joinedChatCount } = await invites.getOverview();
      return (
        queuedChats.length + joinedChatCount > 0 ||
        (await bridges.listBridges()).some(bridge => bridge.isInUse)
      );
    }
  });

  useEffect(() => {
    if (hasNetwork === undefined || settingsStore.getString(FIRST_RUN_KEY))
      return;
    settingsStore.setString(FIRST_RUN_KEY, "true");
    if (!hasNetwork && isFocused)
      navigation.navigate("Tabs", { screen: "Bridges" });
  }, [hasNetwork, isFocused, navigation, settingsStore]);
}
