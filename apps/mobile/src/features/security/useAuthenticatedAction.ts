import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useIsServerReachable } from "../../app/hooks";
import { isPasswordError } from "./security-errors";

export interface AuthenticatedAction {
  /** Undefined until the homeserver has asked for it. */
  password: string | undefined;
  error: Error | null;
  isPending: boolean;
  canSubmit: boolean;
  editPassword: (password: string) => void;
  submitAction: () => void;
}

/** Runs an action for which the homeserver may ask for the account's password. */
export function useAuthenticatedAction<Result>(
  sendRequest: (password?: string) => Promise<Result>,
  onSuccess: (result: Result) => void
): AuthenticatedAction {
  const [password, setPassword] = useState<string>();
  const mutation = useMutation({
    mutationFn: () => sendRequest(password),
    onSuccess: result => onSuccess(result),
    onError(error) {
      if (isPasswordError(error)) setPassword(current => current ?? "");
    }
  });
  const canSubmit = useIsServerReachable() && password !== "";

  return {
    password,
    canSubmit,
    error: mutation.error,
    isPending: mutation.isPending,
    editPassword(text) {
      setPassword(text);
      mutation.reset();
    },
    submitAction() {
      if (canSubmit && !mutation.isPending) mutation.mutate();
    }
  };
}
