import type { Snapshot } from "@sheaf/core/companion";
import { UnreadWidget } from "@sheaf/mobile/src/platform/companion/android-widget/UnreadWidget";
import { darkTheme, lightTheme } from "@sheaf/mobile/src/theme/themes";
import { useEffect, useState } from "react";
import { useColorScheme } from "react-native";
import { SAMPLE_SNAPSHOTS } from "../../test/companion/sample-snapshots";
import { WIDGET_CHANNEL_NAME } from "../platform/widgets";
import { convertWidgetTree } from "./convert-widget-tree";

/** In dp, as on a compact phone's launcher. */
const WIDGET_SIZES = {
  small: { width: 160, height: 156 },
  medium: { width: 336, height: 156 },
  large: { width: 336, height: 328 }
};

/** The snapshot of the preview in another tab, if one is open. */
function useLiveSnapshot(): Snapshot | null {
  const [snapshot, setSnapshot] = useState<Snapshot | null>(null);
  useEffect(() => {
    const channel = new BroadcastChannel(WIDGET_CHANNEL_NAME);
    channel.onmessage = ({ data }: MessageEvent<Snapshot | null>) =>
      setSnapshot(data);
    channel.postMessage(null);
    return () => channel.close();
  }, []);
  return snapshot;
}

export function WidgetGallery({ fontScale }: { fontScale: number }) {
  const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;
  const { timelineBackground, textPrimary } = theme.colors;
  const live = useLiveSnapshot();
  const snapshots: Record<string, Snapshot> = {
    ...(live && { live }),
    ...SAMPLE_SNAPSHOTS
  };
  return (
    <main style={{ background: timelineBackground, color: textPrimary }}>
      {Object.entries(snapshots).map(([stateName, snapshot]) => (
        <section key={stateName}>
          <h2>{stateName}</h2>
          <div className="sizes">
            {Object.entries(WIDGET_SIZES).map(([sizeName, size]) => (
              <div
                key={sizeName}
                data-testid={`${stateName}-${sizeName}`}
                style={size}
              >
                {convertWidgetTree(
                  <UnreadWidget
                    snapshot={snapshot}
                    size={{ ...size, fontScale }}
                    theme={theme}
                  />,
                  fontScale
                )}
              </div>
            ))}
          </div>
        </section>
      ))}
    </main>
  );
}
