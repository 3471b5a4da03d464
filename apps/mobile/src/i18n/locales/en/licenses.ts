export const licenses = {
  title: "Licenses",
  detailTitle: "License",
  search: "Search by name or license",
  categories: {
    app: "This app",
    model: "Models",
    artwork: "Icons and fonts",
    native: "Native libraries",
    package: "JavaScript packages"
  },
  empty: "No results for “{{query}}”",
  error: "Couldn't load the licenses"
} as const;
