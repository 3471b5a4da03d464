import { renderHook } from "@testing-library/react-native";
import { useOpeningUnreadState } from "./useOpeningUnreadState";

const OPENED_THREAD = {
  firstUnreadKey: "$first",
  unread: 1,
  lastActivityTs: 1000
};

function renderOpenedThread() {
  return renderHook(useOpeningUnreadState, { initialProps: OPENED_THREAD });
}

test("a message that arrives just after the thread is marked read does not move the marker", () => {
  const { result, rerender } = renderOpenedThread();

  rerender({ firstUnreadKey: "$new", unread: 1, lastActivityTs: 2000 });

  expect(result.current.firstUnreadKey).toBe("$first");
});

test("downloaded history moves the marker, also after a new message", () => {
  const { result, rerender } = renderOpenedThread();
  rerender({ firstUnreadKey: "$first", unread: 2, lastActivityTs: 2000 });

  rerender({ firstUnreadKey: "$earlier", unread: 3, lastActivityTs: 2000 });

  expect(result.current).toMatchObject({
    firstUnreadKey: "$earlier",
    unread: 3
  });
});
