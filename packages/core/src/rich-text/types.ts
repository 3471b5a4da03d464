/** The size limit of a Matrix event. Longer text is not parsed. */
export const MAX_TEXT_LENGTH = 65_536;

export interface Link {
  /** Has one of the schemes http, https, mailto and tel. */
  url: string;
  /** The text differs from `url`, so the user has not seen where the link leads. */
  isDisguised: boolean;
}

export interface SpanStyle {
  isBold?: boolean;
  isItalic?: boolean;
  isUnderlined?: boolean;
  isStruckThrough?: boolean;
  isCode?: boolean;
  isSpoiler?: boolean;
  isMention?: boolean;
}

export interface TextSpan extends SpanStyle {
  text: string;
  link?: Link;
}

export interface BlockStyle {
  type: "paragraph" | "heading" | "code";
  isQuoted: boolean;
  listDepth: number;
}

/** Blocks do not nest, so the depth of a message's views does not depend on its markup. */
export interface TextBlock extends BlockStyle {
  /** The bullet or number, on the first block of a list item. */
  listMarker: string | null;
  spans: TextSpan[];
}

export const PARAGRAPH_STYLE: BlockStyle = {
  type: "paragraph",
  isQuoted: false,
  listDepth: 0
};
