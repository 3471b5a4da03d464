@import "@fontsource-variable/inter/opsz.css";

@font-face {
  font-family: Ionicons;
  src: url("@react-native-vector-icons/ionicons/fonts/Ionicons.ttf");
}

body {
  margin: 0;
  font-family: "Inter Variable", "Noto Color Emoji", sans-serif;
}

main {
  box-sizing: border-box;
  min-height: 100vh;
  display: flex;
  flex-wrap: wrap;
  gap: 8px 40px;
  padding: 8px 24px 24px;
}

h2 {
  font-size: 14px;
}

.sizes {
  display: grid;
  grid-auto-flow: column;
  grid-template-rows: auto auto;
  gap: 16px;
}

.sizes > :last-child {
  grid-row: span 2;
}
