export * from "./network-names";
export * from "./NetworkBadges";
export * from "./NetworkGlyph";
export * from "./NetworkTile";
