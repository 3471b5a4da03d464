import ioniconCodePoints from "@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json";
import type { NetworkLabel, ThreadRow } from "@sheaf/core/companion";
import {
  FlexWidget,
  ImageWidget,
  SvgWidget,
  TextWidget,
  type ImageWidgetSource
} from "react-native-android-widget";
import { GLYPH_PATHS } from "../../../components/network/glyph-paths";
import { LOGO_BUBBLES } from "../../../theme/logo-paths";
import { avatarSizes, iconSizes } from "../../../theme/metrics";
import type { Theme } from "../../../theme/themes";
import { toWidgetColor } from "./widget-props";

export const AVATAR_SIZE = avatarSizes.sender;

interface WidgetIconProps {
  name: keyof typeof ioniconCodePoints;
  size: number;
  color: string;
}

/** The library's `IconWidget` would grow with the font scale, and overflow an avatar. */
export function WidgetIcon({ name, size, color }: WidgetIconProps) {
  return (
    <TextWidget
      text={String.fromCodePoint(ioniconCodePoints[name])}
      allowFontScaling={false}
      style={{
        fontFamily: "Ionicons",
        fontSize: size,
        color: toWidgetColor(color)
      }}
    />
  );
}

interface SquareSvgProps {
  markup: string;
  viewBoxSize: number;
  size: number;
}

function SquareSvg({ markup, viewBoxSize, size }: SquareSvgProps) {
  return (
    <SvgWidget
      svg={`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${viewBoxSize} ${viewBoxSize}">${markup}</svg>`}
      style={{ width: size, height: size }}
    />
  );
}

export function WidgetLogo({ size, theme }: { size: number; theme: Theme }) {
  const { brandColor, onBrand } = theme.colors;
  const shapes = [
    `<rect width="100" height="100" rx="23" fill="${brandColor}"/>`,
    ...LOGO_BUBBLES.map(
      ({ path, opacity }) =>
        `<path d="${path}" fill="${onBrand}" fill-opacity="${opacity}"/>`
    )
  ];
  return <SquareSvg markup={shapes.join("")} viewBoxSize={100} size={size} />;
}

interface NetworkBadgeProps {
  network: NetworkLabel;
  theme: Theme;
}

export function NetworkBadge({ network: { id }, theme }: NetworkBadgeProps) {
  const size = iconSizes.inline;
  const color =
    id === "other" ? theme.colors.textSecondary : theme.networkColors[id];
  if (id === "other")
    return <WidgetIcon name="git-network" size={size} color={color} />;
  if (id === "sms")
    return <WidgetIcon name="chatbox-ellipses" size={size} color={color} />;
  const markup = `<path d="${GLYPH_PATHS[id]}" fill="${color}"/>`;
  return <SquareSvg markup={markup} viewBoxSize={24} size={size} />;
}

interface AvatarProps {
  row: ThreadRow;
  theme: Theme;
}

export function WidgetAvatar({ row, theme }: AvatarProps) {
  if (!row.avatarUri) return <AvatarPlaceholder row={row} theme={theme} />;
  return (
    <ImageWidget
      // The library reads file URIs, although its type omits them.
      image={row.avatarUri as ImageWidgetSource}
      imageWidth={AVATAR_SIZE}
      imageHeight={AVATAR_SIZE}
      radius={AVATAR_SIZE / 2}
      // The background shows if the file cannot be decoded.
      style={buildAvatarStyle(row)}
    />
  );
}

function buildAvatarStyle({ avatarColor }: ThreadRow) {
  return {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE / 2,
    backgroundColor: toWidgetColor(avatarColor)
  };
}

function AvatarPlaceholder({ row, theme }: AvatarProps) {
  const { onAvatar } = theme.colors;
  return (
    <FlexWidget
      style={{
        ...buildAvatarStyle(row),
        alignItems: "center",
        justifyContent: "center"
      }}
    >
      {row.initial ? (
        <TextWidget
          text={row.initial}
          allowFontScaling={false}
          style={{
            fontSize: iconSizes.inline,
            fontWeight: "700",
            color: toWidgetColor(onAvatar)
          }}
        />
      ) : (
        <WidgetIcon
          name={row.isGroup ? "people" : "person"}
          size={iconSizes.row}
          color={onAvatar}
        />
      )}
    </FlexWidget>
  );
}
