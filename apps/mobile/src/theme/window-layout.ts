import { useWindowDimensions } from "react-native";

const MIN_SPLIT_WIDTH = 700;
const MIN_SPLIT_HEIGHT = 480;
const MIN_RAIL_WINDOW_WIDTH = 840;

const MIN_DETAIL_WIDTH = 420;
const MAX_LIST_WIDTH = 320;
const LIST_WIDTH_WITH_RAIL = 310;

export const RAIL_WIDTH = 64;

interface WindowLayout {
  /** Whether the list and the detail are side by side. */
  isSplit: boolean;
  /** Whether the navigation rail replaces the tab bar. */
  hasRail: boolean;
  listWidth: number;
  detailWidth: number;
}

export function getWindowLayout(width: number, height: number): WindowLayout {
  const isSplit = width >= MIN_SPLIT_WIDTH && height >= MIN_SPLIT_HEIGHT;
  const hasRail = isSplit && width >= MIN_RAIL_WINDOW_WIDTH;
  if (!isSplit)
    return { isSplit, hasRail, listWidth: width, detailWidth: width };

  const listWidth = hasRail
    ? LIST_WIDTH_WITH_RAIL
    : Math.min(MAX_LIST_WIDTH, width - MIN_DETAIL_WIDTH);
  const detailWidth = width - listWidth - (hasRail ? RAIL_WIDTH : 0);
  return { isSplit, hasRail, listWidth, detailWidth };
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  return getWindowLayout(width, height);
}
