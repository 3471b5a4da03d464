export * from "./network-names";
export * from "./NetworkBadges";
export * from "./NetworkFilterChips";
export * from "./NetworkGlyph";
export * from "./NetworkTile";
