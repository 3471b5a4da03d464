import {
  SignInError,
  type Homeserver,
  type SignInFailure
} from "@sheaf/core/session";
import { useMutation } from "@tanstack/react-query";
import { useAppServices } from "../../app/hooks";

type SignInRequest =
  | { method: "password"; username: string; password: string }
  | { method: "sso" };

/** Success changes the session state, which replaces the calling screen. */
export function useSignIn(homeserver: Homeserver) {
  const { sessionManager } = useAppServices();
  return useMutation({
    mutationFn: (request: SignInRequest) =>
      request.method === "sso"
        ? sessionManager.signInWithSso(homeserver)
        : sessionManager.signInWithPassword(
            homeserver,
            request.username,
            request.password
          )
  });
}

export function getSignInFailure(error: Error): SignInFailure {
  return error instanceof SignInError ? error.reason : "serverError";
}
