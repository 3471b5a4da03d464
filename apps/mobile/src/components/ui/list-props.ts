/** By default a FlashList follows its first visible row, which hides a row that appears above it. */
export const TOP_ANCHORED_LIST_PROPS = {
  maintainVisibleContentPosition: { disabled: true }
};

/** For a FlashList below a search field. */
export const SEARCH_LIST_PROPS = {
  ...TOP_ANCHORED_LIST_PROPS,
  keyboardShouldPersistTaps: "handled",
  keyboardDismissMode: "on-drag"
} as const;
