import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useIsAppActive, useSession } from "../../app/hooks";
import { useSnackbar } from "../../components/ui";

const SAVE_DEBOUNCE_MS = 500;

/** The input's text, saved for `roomId` after a pause in typing, on backgrounding and on unmount. */
export function useDraft(roomId: string, initialText: string) {
  const { t } = useTranslation();
  const { threads } = useSession();
  const showSnackbar = useSnackbar();
  const isAppActive = useIsAppActive();
  const [text, setText] = useState(initialText);
  // Unlike `text`, this is current for a second event that arrives before the next render.
  const draftRef = useRef({ text: initialText, isSaved: true });
  const saveMutation = useMutation({
    mutationFn: (draftText: string) => threads.saveDraft(roomId, draftText),
    onError: () => {
      draftRef.current.isSaved = false;
      showSnackbar({ message: t("composer.draftNotSaved") });
    }
  });

  function saveText() {
    if (draftRef.current.isSaved) return;
    draftRef.current.isSaved = true;
    saveMutation.mutate(draftRef.current.text);
  }

  const saveTextFromEffect = useEffectEvent(saveText);

  useEffect(() => {
    if (!isAppActive) return saveTextFromEffect();
    const timer = setTimeout(() => saveTextFromEffect(), SAVE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, isAppActive]);

  useEffect(() => () => saveTextFromEffect(), []);

  function changeText(nextText: string) {
    draftRef.current = { text: nextText, isSaved: false };
    setText(nextText);
  }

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
