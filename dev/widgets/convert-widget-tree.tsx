import {
  Children,
  isValidElement,
  type CSSProperties,
  type ReactElement,
  type ReactNode
} from "react";
import {
  FlexWidget,
  ImageWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetProps,
  type FlexWidgetStyle,
  type ImageWidgetProps,
  type SvgWidgetProps,
  type TextWidgetProps
} from "react-native-android-widget";

function convertLength(length: FlexWidgetStyle["width"]) {
  if (length === "match_parent") return "100%";
  return length === "wrap_content" ? undefined : length;
}

/** Imitates a `LinearLayout`, in which only a child with a weight grows or shrinks. */
function convertFlexStyle(style: FlexWidgetStyle): CSSProperties {
  const {
    padding,
    paddingHorizontal = padding,
    paddingVertical = padding
  } = style;
  return {
    display: "flex",
    boxSizing: "border-box",
    overflow: "hidden",
    maxWidth: "100%",
    flex: style.flex ? `${style.flex} 1 auto` : "none",
    flexDirection: style.flexDirection ?? "column",
    alignItems: style.alignItems ?? "flex-start",
    justifyContent: style.justifyContent,
    gap: style.flexGap,
    width: convertLength(style.width),
    height: convertLength(style.height),
    paddingTop: style.paddingTop ?? paddingVertical,
    paddingRight: style.paddingRight ?? paddingHorizontal,
    paddingBottom: style.paddingBottom ?? paddingVertical,
    paddingLeft: style.paddingLeft ?? paddingHorizontal,
    borderRadius: style.borderRadius,
    backgroundColor: style.backgroundColor
  };
}

function convertTextStyle(
  { style = {}, maxLines = 1, allowFontScaling = true }: TextWidgetProps,
  fontScale: number
): CSSProperties {
  const { color, fontFamily, fontSize = 12, fontWeight, textAlign } = style;
  const lineLimit: CSSProperties =
    maxLines === 1
      ? { whiteSpace: "nowrap", textOverflow: "ellipsis" }
      : {
          display: "-webkit-box",
          WebkitBoxOrient: "vertical",
          WebkitLineClamp: maxLines
        };
  return {
    ...lineLimit,
    flex: "none",
    maxWidth: "100%",
    overflow: "hidden",
    fontSize: allowFontScaling ? fontSize * fontScale : fontSize,
    color,
    fontFamily,
    fontWeight,
    textAlign
  };
}

/** Converts a widget's elements to HTML. Like the library, it calls components as plain functions. */
export function convertWidgetTree(
  node: ReactNode,
  fontScale: number
): ReactElement | null {
  if (!isValidElement(node)) return null;
  if (node.type === FlexWidget) {
    const { style = {}, children } = node.props as Omit<
      FlexWidgetProps,
      "children"
    > & { children: ReactNode };
    return (
      <div style={convertFlexStyle(style)}>
        {Children.map(children, child => convertWidgetTree(child, fontScale))}
      </div>
    );
  }
  if (node.type === TextWidget) {
    const props = node.props as TextWidgetProps;
    return (
      <div dir="auto" style={convertTextStyle(props, fontScale)}>
        {props.text}
      </div>
    );
  }
  if (node.type === SvgWidget) {
    const { svg, style } = node.props as SvgWidgetProps;
    const source = `data:image/svg+xml,${encodeURIComponent(svg)}`;
    return (
      <img alt="" src={source} width={style?.width} height={style?.height} />
    );
  }
  if (node.type === ImageWidget) {
    const { image, imageWidth, imageHeight, radius } =
      node.props as ImageWidgetProps;
    return (
      <img
        alt=""
        src={String(image)}
        width={imageWidth}
        height={imageHeight}
        style={{ borderRadius: radius, objectFit: "cover" }}
      />
    );
  }
  const renderComponent = node.type as (props: unknown) => ReactNode;
  return convertWidgetTree(renderComponent(node.props), fontScale);
}
