import { spacing, typography } from "../../../theme/metrics";

export const WIDGET_PADDING = spacing.mdPlus;

const MIN_LIST_WIDTH = 220;
const MIN_ROW_HEIGHT = 48;
const MAX_ROW_COUNT = 5;

/** In dp. */
export interface WidgetSize {
  width: number;
  height: number;
  fontScale: number;
}

export interface WidgetLayout {
  /** The space inside the padding. */
  contentWidth: number;
  contentHeight: number;
  fontScale: number;
  headerHeight: number;
  footerHeight: number;
  rowHeight: number;
  rowCount: number;
  /** Whether the widget is too small for a list. */
  isCompact: boolean;
  hasFooter: boolean;
}

/** A widget is a bitmap that cannot scroll, and a launcher's cells can have any size. */
export function computeLayout({
  width,
  height,
  fontScale
}: WidgetSize): WidgetLayout {
  const { label, footnote, caption } = typography;
  const contentHeight = height - 2 * WIDGET_PADDING;
  const headerHeight = label.lineHeight * fontScale + spacing.xs;
  const footerHeight = caption.lineHeight * fontScale + spacing.xs;
  const rowHeight = Math.max(
    MIN_ROW_HEIGHT,
    (label.lineHeight + footnote.lineHeight) * fontScale + spacing.xsPlus
  );
  const listHeight = Math.max(0, contentHeight - headerHeight);
  const rowCount = Math.min(MAX_ROW_COUNT, Math.floor(listHeight / rowHeight));
  return {
    contentWidth: width - 2 * WIDGET_PADDING,
    contentHeight,
    fontScale,
    headerHeight,
    footerHeight,
    rowHeight,
    rowCount,
    isCompact: width < MIN_LIST_WIDTH || rowCount === 0,
    hasFooter: listHeight - rowCount * rowHeight >= footerHeight
  };
}
