import { getSourceId, type MediaSource } from "@sheaf/core/media";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";
import { useSession } from "../../../app/hooks";
import { Banner, Spinner, Text } from "../../../components/ui";
import { lightTheme } from "../../../theme";
import { formatBotText } from "./bot-text";
import { CODE_SIZE, CodePlaceholder } from "./DisplayedCode";

interface BotInstructionProps {
  text: string | null;
  image: MediaSource | null;
}

/** What the bot sent before its question: text, and an image such as a captcha or a rendered QR code. */
export function BotInstruction({ text, image }: BotInstructionProps) {
  return (
    <>
      {text !== null && <Text selectable>{formatBotText(text)}</Text>}
      {image !== null && <BotImage image={image} />}
    </>
  );
}

function BotImage({ image }: { image: MediaSource }) {
  const { t } = useTranslation();
  const { media } = useSession();
  const imageQuery = useQuery({
    queryKey: ["botImage", getSourceId(image)],
    queryFn: () => media.loadFile(image)
  });
  if (imageQuery.isError) {
    return (
      <Banner
        tone="error"
        icon="alert-circle-outline"
        message={t("connect.imageFailed")}
        action={{
          label: t("common.retry"),
          onPress: () => void imageQuery.refetch()
        }}
      />
    );
  }
  return (
    <CodePlaceholder>
      {imageQuery.data ? (
        <Image
          alt={t("connect.botImage")}
          source={{ uri: imageQuery.data }}
          resizeMode="contain"
          style={styles.image}
        />
      ) : (
        <Spinner />
      )}
    </CodePlaceholder>
  );
}

const styles = StyleSheet.create({
  // A transparent image needs a light background in both themes.
  image: {
    width: CODE_SIZE,
    height: CODE_SIZE,
    backgroundColor: lightTheme.colors.cardBackground
  }
});
