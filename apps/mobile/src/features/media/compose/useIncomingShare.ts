import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useIsUnlocked, useObservable, usePlatform } from "../../../app/hooks";

/** Opens the chat picker for each share from another app, also one that arrived before sign-in. */
export function useIncomingShare(): void {
  const navigation = useNavigation();
  const { incomingShare } = usePlatform();
  const share = useObservable(incomingShare);
  const isUnlocked = useIsUnlocked();

  useEffect(() => {
    if (!share || !isUnlocked) return;
    navigation.dispatch(StackActions.push("IncomingShare", share));
    incomingShare.setValue(null);
  }, [share, isUnlocked, incomingShare, navigation]);
}
