import { useNavigation } from "@react-navigation/native";
import type { SharedLocation } from "@sheaf/core/location";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { useObservable, usePlatform } from "../../app/hooks";
import { InlineButton } from "../../components/ui";
import { pressedStyle, spacing } from "../../theme";
import { getBubbleColors } from "../thread/bubble-colors";
import { CardFrame } from "../thread/cards";
import {
  LONG_PRESS_DELAY_MS,
  useMessageHandlers
} from "../thread/message-handlers";
import type { MessageBodyProps } from "../thread/MessageBody";
import { LocationPanel } from "./LocationPanel";
import { LocationSummary } from "./LocationSummary";
import { useLocationActions } from "./useLocationActions";

export function LocationCard({
  location,
  ...bodyProps
}: MessageBodyProps & { location: SharedLocation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { LocationMap, connectivity } = usePlatform();
  const isConnected = useObservable(connectivity);
  const { openActions } = useMessageHandlers();
  const { openAction, copyAction } = useLocationActions(location);
  const bubbleColors = getBubbleColors(bodyProps.message.direction);
  const mainAction =
    LocationMap && isConnected
      ? {
          label: t("location.showMap"),
          onPress: () => navigation.navigate("LocationMap", { location })
        }
      : openAction;

  return (
    <CardFrame {...bodyProps}>
      <Pressable
        // Screen readers use the button below.
        accessible={false}
        delayLongPress={LONG_PRESS_DELAY_MS}
        onPress={mainAction.onPress}
        onLongPress={() => openActions(bodyProps.message)}
        style={({ pressed }) => pressed && pressedStyle}
      >
        <LocationPanel bubbleColors={bubbleColors} />
      </Pressable>
      <LocationSummary
        location={location}
        secondaryColor={bubbleColors.secondary}
      />
      <View style={styles.actions}>
        <InlineButton {...mainAction} color={bubbleColors.link} />
        <InlineButton {...copyAction} color={bubbleColors.link} />
      </View>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xl }
});
