import { StyleSheet, View } from "react-native";
import { Text } from "../../../components/ui";
import type { MessageBodyProps } from "../MessageBody";
import { MessageFooterPill } from "../MessageFooter";

export function LargeEmoji(props: MessageBodyProps) {
  return (
    <View>
      <Text align="center" style={styles.emoji}>
        {props.message.body.trim()}
      </Text>
      <MessageFooterPill {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  emoji: { fontSize: 44, lineHeight: 56 }
});
