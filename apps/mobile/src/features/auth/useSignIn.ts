import {
  SignInError,
  type Homeserver,
  type SignInFailure
} from "@sheaf/core/session";
import { useEffect } from "react";
import {
  useAppServices,
  usePlatform,
  useSingleMutation
} from "../../app/hooks";

type SignInRequest =
  | { method: "password"; username: string; password: string }
  | { method: "sso" };

/**
 * Success changes the session state, which replaces the calling screen.
 * A rate limit's error is cleared once its delay has passed.
 */
export function useSignIn(homeserver: Homeserver) {
  const { sessionManager } = useAppServices();
  const { clock } = usePlatform();
  const mutation = useSingleMutation({
    mutationFn: (request: SignInRequest) =>
      request.method === "sso"
        ? sessionManager.signInWithSso(homeserver)
        : sessionManager.signInWithPassword(
            homeserver,
            request.username,
            request.password
          )
  });

  const { error, reset } = mutation;
  useEffect(() => {
    const retryAfterMs = getRetryAfterMs(error);
    if (retryAfterMs === null) return;
    const controller = new AbortController();
    void clock.waitFor(retryAfterMs, controller.signal).then(() => {
      if (!controller.signal.aborted) reset();
    });
    return () => controller.abort();
  }, [clock, error, reset]);

  return mutation;
}

export function getSignInFailure(error: Error): SignInFailure {
  return error instanceof SignInError ? error.reason : "serverError";
}

export function getRetryAfterMs(error: Error | null): number | null {
  return error instanceof SignInError ? error.retryAfterMs : null;
}
