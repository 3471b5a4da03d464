export function setColorScheme(scheme: "auto" | "light" | "dark"): void {
  document.documentElement.style.colorScheme =
    scheme === "auto" ? "light dark" : scheme;
}
