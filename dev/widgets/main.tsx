import { createRoot } from "react-dom/client";
import "./gallery.css";
import { WidgetGallery } from "./WidgetGallery";

const container = document.getElementById("gallery");
if (!container)
  throw new Error('widgets.html has no element with ID "gallery".');

// Open the page with ?fontScale=1.3 to preview large text.
const fontScale = Number(
  new URLSearchParams(location.search).get("fontScale") ?? 1
);
createRoot(container).render(<WidgetGallery fontScale={fontScale} />);
