@import "@fontsource-variable/inter/opsz.css";
@import "@fontsource-variable/inter/opsz-italic.css";

@font-face {
  font-family: Ionicons;
  src: url("@react-native-vector-icons/ionicons/fonts/Ionicons.ttf");
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  user-select: none;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

body * {
  outline: none;
  scrollbar-width: none;
}

/* Inter stands in for the phone's system font wherever a style names no family. */
:is(#root, [aria-modal])
  :is([dir="auto"], input, textarea):not(
    [style*="font-family"],
    [class*="r-fontFamily"]
  ) {
  font-family:
    "Inter Variable", "Apple Color Emoji", "Segoe UI Emoji", "Noto Color Emoji",
    sans-serif;
  /* Stands in for the system's text size, which the screenshots set. */
  zoom: var(--font-scale, 1);
}

/* A native input has no intrinsic width, and a multiline one grows with its text. */
input,
textarea {
  min-width: 0;
}

textarea {
  field-sizing: content;
}

/* Unlike a native view, a box with `overflow: hidden` scrolls to reveal a descendant. */
div:has(> div > [data-testid="timeline"]) {
  overflow: clip;
}

/* FlashList measures 0 px rows and mounts every item on a screen that has `display: none`. */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* Keeps the Tab key and Playwright's visibility checks out of a covered pane. */
[data-testid$="-pane"][aria-hidden="true"] {
  visibility: hidden;
}

/* FlashList keeps the scroll position itself when rows are added. */
[data-testid="timeline"] {
  overflow-anchor: none;
}
