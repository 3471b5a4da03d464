import { openAuthSessionAsync } from "expo-web-browser";
import { scheme } from "../../app.json";

/** AndroidManifest.xml and Info.plist register this URL. */
export const SSO_REDIRECT_URL = `${scheme}://sso`;

export async function openAuthSession(url: string): Promise<string | null> {
  const result = await openAuthSessionAsync(url, SSO_REDIRECT_URL);
  return result.type === "success" ? result.url : null;
}
