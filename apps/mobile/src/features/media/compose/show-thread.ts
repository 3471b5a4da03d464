import { CommonActions } from "@react-navigation/native";

/** Resets the stack, because a share can arrive above any screen, including this thread's. */
export function createShowThreadAction(threadId: string) {
  return CommonActions.reset({
    index: 1,
    routes: [{ name: "Tabs" }, { name: "Thread", params: { threadId } }]
  });
}
