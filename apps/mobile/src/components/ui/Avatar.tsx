import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import { useSession } from "../../app/hooks";
import { createThemedStyles, radii } from "../../theme";
import { getAvatarInitial, selectAvatarColor } from "./avatar-placeholder";
import { Icon } from "./Icon";
import { Text } from "./Text";

const INITIAL_SCALE = 0.4;
const ICON_SCALE = 0.55;

interface AvatarProps {
  name: string;
  /** A thread or user ID, which selects the placeholder's colour. */
  colorKey: string;
  mxcUrl: string | null;
  /** An image on the device, which covers the one at `mxcUrl`. Never a URL from the network. */
  photoUri?: string | null;
  size: number;
  isGroup?: boolean;
}

/** Shows a placeholder until, and unless, the image at `mxcUrl` has loaded. */
export function Avatar({
  name,
  colorKey,
  mxcUrl,
  photoUri,
  size,
  isGroup
}: AvatarProps) {
  const styles = useStyles();
  const initial = isGroup ? null : getAvatarInitial(name);
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {
          width: size,
          height: size,
          backgroundColor: selectAvatarColor(colorKey)
        }
      ]}
    >
      {initial ? (
        <Text
          color="onAvatar"
          weight="700"
          allowFontScaling={false}
          style={{
            fontSize: size * INITIAL_SCALE,
            lineHeight: size * ICON_SCALE
          }}
        >
          {initial}
        </Text>
      ) : (
        <Icon
          name={isGroup ? "people" : "person"}
          size={size * ICON_SCALE}
          color="onAvatar"
        />
      )}
      {mxcUrl !== null && <AvatarImage key={mxcUrl} mxcUrl={mxcUrl} />}
      {photoUri ? (
        <Image source={{ uri: photoUri }} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

function AvatarImage({ mxcUrl }: { mxcUrl: string }) {
  const styles = useStyles();
  const { media } = useSession();
  const [isDecodable, setIsDecodable] = useState(true);
  const { data: uri } = useQuery({
    queryKey: ["avatar", mxcUrl],
    queryFn: () => media.loadAvatar(mxcUrl)
  });
  if (!uri || !isDecodable) return null;
  return (
    <Image
      source={{ uri }}
      onError={() => setIsDecodable(false)}
      style={[StyleSheet.absoluteFill, styles.image]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.full
  },
  image: { backgroundColor: colors.controlBackground }
}));
