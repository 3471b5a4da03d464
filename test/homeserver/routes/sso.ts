import { Router } from "express";
import { z } from "zod";
import { NotFoundError } from "../errors";
import { createOpaqueId } from "../identifiers";
import type { Store } from "../store";

const AUTHORIZE_PATH = "/sso/authorize";

const redirectQuerySchema = z.object({ redirectUrl: z.url() });
const authorizeQuerySchema = redirectQuerySchema.extend({
  username: z.string().optional()
});

function renderPage(bodyHtml: string): string {
  return `<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width" />
      <title>Single sign-on</title>
      <body style="font-family: system-ui; padding: 24px">
        <h1>Single sign-on</h1>
        ${bodyHtml}
      </body>
    </html>`;
}

/** Usernames need no escaping, because `Users.create` allows no markup characters. */
function renderAccountPicker(store: Store, redirectUrl: string): string {
  const links = store.users
    .getAll()
    .filter(user => user.password !== undefined)
    .map(
      ({ username }) =>
        `<p><a href="?${new URLSearchParams({ redirectUrl, username })}">Continue as ${username}</a></p>`
    );
  return renderPage(links.join(""));
}

/** The redirect endpoint, and a page that stands in for the identity provider. */
export function createSsoRoutes(store: Store): Router {
  const router = Router();

  router.get(
    "/_matrix/client/v3/login/sso/redirect{/:providerId}",
    (request, response) => {
      if (!store.settings.loginMethods.includes("sso"))
        throw new NotFoundError("Homeserver not configured for SSO.");
      const query = new URLSearchParams(
        redirectQuerySchema.parse(request.query)
      );
      response.redirect(`${AUTHORIZE_PATH}?${query}`);
    }
  );

  router.get(AUTHORIZE_PATH, (request, response) => {
    const { redirectUrl, username } = authorizeQuerySchema.parse(request.query);
    if (username === undefined) {
      response.send(renderAccountPicker(store, redirectUrl));
      return;
    }
    const loginToken = `syl_${createOpaqueId()}`;
    store.loginTokens.set(
      loginToken,
      store.users.get(store.users.formatUserId(username))
    );
    const callbackUrl = new URL(redirectUrl);
    callbackUrl.searchParams.set("loginToken", loginToken);
    response.redirect(callbackUrl.href);
  });

  router.get(
    "/_matrix/client/v3/auth/m.login.sso/fallback/web",
    (request, response) => {
      store.confirmedAuthSessionIds.add(
        z.string().parse(request.query.session)
      );
      response.send(renderPage("<p>Confirmed. You can return to the app.</p>"));
    }
  );

  return router;
}

/** Does what a person does in the browser, and returns the URL that opens the app. */
export async function completeSsoLogin(
  ssoUrl: string,
  username: string
): Promise<string> {
  const pickerUrl = new URL((await fetch(ssoUrl)).url);
  pickerUrl.searchParams.set("username", username);
  const response = await fetch(pickerUrl, { redirect: "manual" });
  const callbackUrl = response.headers.get("location");
  if (!callbackUrl)
    throw new Error(
      `Single sign-on as ${username} at ${ssoUrl} returned ${response.status}`
    );
  return callbackUrl;
}
