import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useIsAppActive, usePlatform, useSession } from "../../app/hooks";
import { useSnackbar } from "../../components/ui";

const SAVE_INTERVAL_MS = 1000;

/** The input's text, saved for `roomId` every second while it changes, on backgrounding and on unmount. */
export function useDraft(roomId: string, initialText: string) {
  const { t } = useTranslation();
  const { changes, threads } = useSession();
  const { logger } = usePlatform();
  const showSnackbar = useSnackbar();
  const isAppActive = useIsAppActive();
  const [text, setText] = useState(initialText);
  // Unlike `text`, this is current for a second event that arrives before the next render.
  const draftRef = useRef({ text: initialText, isSaved: true });

  // Queues the write at once, so that it precedes the read of a composer that replaces this one.
  function saveText() {
    if (draftRef.current.isSaved) return;
    draftRef.current.isSaved = true;
    threads.saveDraft(roomId, draftRef.current.text).catch((error: unknown) => {
      logger.warn("draft.saveFailed", error);
      draftRef.current.isSaved = false;
      showSnackbar({ message: t("composer.draftNotSaved") });
    });
  }

  const saveTextFromEffect = useEffectEvent(saveText);

  useEffect(() => {
    if (!isAppActive) return saveTextFromEffect();
    const timer = setInterval(() => saveTextFromEffect(), SAVE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isAppActive]);

  useEffect(() => () => saveTextFromEffect(), []);

  function changeText(nextText: string) {
    draftRef.current = { text: nextText, isSaved: false };
    setText(nextText);
  }

  /** A refused notification or watch reply is added to the stored draft, which the next save would overwrite. */
  const loadDraftedReply = useEffectEvent(() => {
    threads.getDraft(roomId).then(
      storedText => {
        const { text: typedText, isSaved } = draftRef.current;
        changeText(isSaved ? storedText : `${storedText}\n${typedText}`);
      },
      (error: unknown) => logger.warn("draft.readFailed", error)
    );
  });

  useEffect(
    () =>
      changes.subscribe(changeSet => {
        if (changeSet.get("draftedReply")?.has(roomId)) loadDraftedReply();
      }),
    [changes, roomId]
  );

  /** Empties the input and returns what it held. */
  function takeText(): string {
    const takenText = draftRef.current.text;
    changeText("");
    return takenText;
  }

  /** Puts `takenText` back before anything typed since, and saves at once in case the screen has closed. */
  function restoreText(takenText: string) {
    const typedText = draftRef.current.text;
    changeText(typedText === "" ? takenText : `${takenText}\n${typedText}`);
    saveText();
  }

  return { text, changeText, takeText, restoreText };
}
