const CLOSE_POLL_INTERVAL_MS = 250;

/** This page posts its own URL, with the login token, to the window that opened it. */
export const ssoRedirectUrl = `${location.origin}/sso-callback.html`;

export async function openAuthSession(url: string): Promise<string | null> {
  const popup = window.open(url, "_blank", "popup,width=420,height=640");
  if (!popup) throw new Error("The browser blocked the SSO popup.");
  const callbackUrl = await waitForCallbackUrl(popup);
  popup.close();
  return callbackUrl;
}

function waitForCallbackUrl(popup: Window): Promise<string | null> {
  return new Promise(resolve => {
    // A cross-origin window emits no event when it closes.
    const pollTimer = setInterval(() => {
      if (popup.closed) endWait(null);
    }, CLOSE_POLL_INTERVAL_MS);

    function handleMessage(event: MessageEvent<string>) {
      if (event.source === popup && event.origin === location.origin) {
        endWait(event.data);
      }
    }

    function endWait(callbackUrl: string | null) {
      clearInterval(pollTimer);
      window.removeEventListener("message", handleMessage);
      resolve(callbackUrl);
    }

    window.addEventListener("message", handleMessage);
  });
}
