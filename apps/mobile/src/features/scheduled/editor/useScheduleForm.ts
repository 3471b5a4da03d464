import { useNavigation } from "@react-navigation/native";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useSession } from "../../../app/hooks";
import { useCommandWarning } from "../../bridges/thread/useCommandWarning";
import type { ScheduleFormValues } from "./ScheduleFields";

/** The editor's values, and the one action that closes it. */
export function useScheduleForm(initialValues: ScheduleFormValues) {
  const navigation = useNavigation();
  const { threads } = useSession();
  const [changes, setChanges] = useState<Partial<ScheduleFormValues>>({});
  const values = { ...initialValues, ...changes };
  const { data: thread = null } = useQuery({
    queryKey: ["thread", initialValues.roomId, "scheduleEditor"],
    queryFn: () => threads.getThread(initialValues.roomId)
  });
  const { guardText, warningSheet } = useCommandWarning(
    thread ?? { rooms: [] }
  );
  const { mutate, reset, error, isPending, isSuccess } = useMutation({
    mutationFn: (action: () => Promise<void>) => action()
  });

  // The screen can close only after a render has disabled its discard guard.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  const isChanged =
    values.body !== initialValues.body ||
    values.roomId !== initialValues.roomId ||
    values.sendAt !== initialValues.sendAt;

  return {
    values,
    thread,
    error,
    warningSheet,
    hasUnsavedInput: isChanged && !isSuccess,
    isBusy: isPending || isSuccess,
    changeValues: (newChanges: Partial<ScheduleFormValues>) => {
      if (error) reset();
      setChanges({ ...changes, ...newChanges });
    },
    submitChange: mutate,
    /** Like `submitChange`, but asks first if the bridge would take the text as a command. */
    submitText: (action: () => Promise<void>) =>
      guardText(values.roomId, values.body, () => mutate(action))
  };
}

export type ScheduleForm = ReturnType<typeof useScheduleForm>;
