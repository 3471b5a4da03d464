import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../../components/ui";
import { createThemedStyles, radii } from "../../../theme";

/** The action at the end of the inbox's header. */
export function NewChatButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.frame}>
      <IconButton
        icon="create-outline"
        color="textPrimary"
        label={t("contacts.newChat.title")}
        onPress={() => navigation.navigate("NewChat")}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    marginLeft: "auto",
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.cardBackground
  }
}));
