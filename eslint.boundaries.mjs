/** A core directory may import only from those before it, which rules out cycles. */
const coreLayers = [
  "runtime",
  "preferences",
  "storage",
  "matrix",
  "bridges",
  "rooms",
  "media",
  "messages",
  "rich-text",
  "threads",
  "outbox",
  "attachments",
  "audio",
  "transcription",
  "polls",
  "location",
  "calendar",
  "scheduling",
  "notifications",
  "push",
  "sync",
  "crypto",
  "bridge-management",
  "invites",
  "search",
  "reply-suggestions",
  "contacts",
  "companion",
  "session"
];

const toolingImports = {
  regex: "^(@sheaf/|(\\.\\./)+)(dev|test|bench|scripts)(/|$)",
  message: "Shipped code must not import from dev/, test/, bench/ or scripts/."
};

const nodeImports = {
  regex: "^node:",
  message: "Shipped code runs on Hermes, which has no Node modules."
};

const appImports = {
  regex: "^(react|expo|@react|@sheaf/mobile)|/apps/",
  message: "The core must not import React, React Native or the app."
};

const coreInternalImports = {
  regex: "/packages/core/",
  message: "Import the core through @sheaf/core/<directory>."
};

const userInterfaceLibraries = [
  "gesture-handler",
  "keyboard-controller",
  "notifier",
  "qrcode-svg",
  "reanimated",
  "safe-area-context",
  "screens",
  "svg",
  "worklets",
  "zoom-toolkit"
];

const deviceImports = {
  regex: `^(expo|@op-engineering/|@dr\\.pogodin/|@react-native-(?!vector-icons/)|react-native-(?!${userInterfaceLibraries.join("|")}))`,
  message: "Only src/platform/ may import a device library."
};

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [toolingImports, nodeImports, ...patterns] }
      ]
    }
  };
}

function restrictCoreLayer(layer, layerIndex) {
  const higherLayerImports = coreLayers
    .slice(layerIndex + 1)
    .map(higherLayer => ({
      regex: `^(\\.\\./)+${higherLayer}(/|$)`,
      message: `${layer}/ precedes ${higherLayer}/ in coreLayers and must not import from it.`
    }));
  return restrictImports(
    [`packages/core/src/${layer}/**/*.ts`],
    [appImports, ...higherLayerImports]
  );
}

export const importBoundaries = [
  restrictImports(["packages/core/**/*.ts"], [appImports]),
  ...coreLayers.map(restrictCoreLayer),
  restrictImports(
    ["apps/mobile/**/*.{ts,tsx}"],
    [coreInternalImports, deviceImports]
  ),
  restrictImports(
    ["apps/mobile/src/platform/**/*.{ts,tsx}"],
    [coreInternalImports]
  )
];
