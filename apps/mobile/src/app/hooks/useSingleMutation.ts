import { useMutation, type UseMutationOptions } from "@tanstack/react-query";
import { useRef } from "react";

/**
 * A mutation that succeeds at most once: `mutate` ignores further calls unless it fails.
 * A button that `isPending` disables still accepts a second tap before the next render.
 */
export function useSingleMutation<Data, Variables = void>(
  options: Pick<
    UseMutationOptions<Data, Error, Variables>,
    "mutationFn" | "onSuccess"
  >
) {
  const hasStartedRef = useRef(false);
  const { mutate, mutateAsync, ...mutation } = useMutation({
    ...options,
    onError: () => {
      hasStartedRef.current = false;
    }
  });

  function mutateOnce(variables: Variables) {
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    mutate(variables);
  }

  return { ...mutation, mutate: mutateOnce };
}
