import type { Position } from "@sheaf/core/location";
import type { Spec } from "../../../specs/NativeLocation";

/** Most accurate first. `fused` is the framework's own provider, from Android 12 on. */
const PREFERRED_PROVIDERS = ["fused", "gps", "network"];

export async function findPosition(
  locationModule: Pick<Spec, "getEnabledProviders" | "getCurrentPosition">
): Promise<Position> {
  const enabledProviders = await locationModule.getEnabledProviders();
  const providers = PREFERRED_PROVIDERS.filter(provider =>
    enabledProviders.includes(provider)
  );
  for (const provider of providers) {
    const position = await locationModule.getCurrentPosition(provider);
    if (position) return position;
  }
  throw new Error(`No position from the providers [${providers.join(", ")}]`);
}
