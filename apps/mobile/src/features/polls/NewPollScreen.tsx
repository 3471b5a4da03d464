import {
  findDraftErrors,
  getMaxOptionCount,
  type PollDraft
} from "@sheaf/core/polls";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { usePlatform, useSession, useSingleMutation } from "../../app/hooks";
import { DiscardGuard } from "../../components/DiscardGuard";
import { getNetworkName } from "../../components/network";
import {
  Banner,
  Button,
  IconTile,
  PageContent,
  Screen,
  SettingsGroup,
  StackHeader,
  SwitchRow,
  TextField
} from "../../components/ui";
import type { RootScreenProps } from "../../navigation/routes";
import { describeSendError } from "../composer/send-errors";
import { useRoomFeatures } from "../thread/useRoomFeatures";
import { NEXT_FIELD_PROPS, PollOptionFields } from "./PollOptionFields";

const MAX_QUESTION_LENGTH = 255;

const EMPTY_DRAFT: PollDraft = {
  question: "",
  options: ["", ""],
  allowsMultipleSelections: false,
  hidesResults: false
};

export function NewPollScreen({
  route,
  navigation
}: RootScreenProps<"NewPoll">) {
  const { destination } = route.params;
  const { t } = useTranslation();
  const platform = usePlatform();
  const { polls } = useSession();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [showsErrors, setShowsErrors] = useState(false);
  const maxOptionCount = getMaxOptionCount(useRoomFeatures(destination.roomId));
  const errors = findDraftErrors(draft, maxOptionCount);
  const shownErrors = showsErrors ? errors : [];
  const sendMutation = useSingleMutation({
    mutationFn: () => polls.createPoll(destination, draft)
  });

  const hasText = [draft.question, ...draft.options].some(
    text => text.trim() !== ""
  );
  const isQueued = sendMutation.isSuccess;
  // The screen can close only after a render has disabled `DiscardGuard`.
  useEffect(() => {
    if (isQueued) navigation.goBack();
  }, [isQueued, navigation]);

  const updateDraft = (changes: Partial<PollDraft>) =>
    setDraft({ ...draft, ...changes });

  // Repeated beside the button, because its field can be scrolled out of view.
  const [firstError] = shownErrors;
  const errorText = firstError
    ? t(`polls.editor.errors.${firstError.reason}`)
    : sendMutation.error &&
      describeSendError(sendMutation.error, destination.network);

  function sendPoll() {
    setShowsErrors(true);
    if (errors.length > 0) platform.triggerHaptic("error");
    else sendMutation.mutate();
  }

  return (
    <Screen>
      <StackHeader
        title={t("polls.editor.title")}
        onBack={() => navigation.goBack()}
      />
      <PageContent>
        <TextField
          {...NEXT_FIELD_PROPS}
          autoFocus
          label={t("polls.editor.question")}
          placeholder={t("polls.editor.questionPlaceholder")}
          icon="help-circle-outline"
          maxLength={MAX_QUESTION_LENGTH}
          value={draft.question}
          error={
            shownErrors.some(error => error.reason === "questionMissing")
              ? t("polls.editor.errors.questionMissing")
              : undefined
          }
          onChangeText={question => updateDraft({ question })}
        />
        <PollOptionFields
          options={draft.options}
          maxOptionCount={maxOptionCount}
          errors={shownErrors}
          onChange={options => updateDraft({ options })}
        />
        <SettingsGroup>
          <SwitchRow
            leading={<IconTile icon="checkbox-outline" tint="green" />}
            title={t("polls.editor.allowMultiple")}
            value={draft.allowsMultipleSelections}
            onValueChange={allowsMultipleSelections =>
              updateDraft({ allowsMultipleSelections })
            }
          />
          {/* A bridge does not pass on a poll's end, so its network could never reveal the results. */}
          {destination.network === "matrix" && (
            <SwitchRow
              leading={<IconTile icon="eye-off-outline" tint="purple" />}
              title={t("polls.editor.hideResults")}
              description={t("polls.editor.hideResultsHint")}
              value={draft.hidesResults}
              onValueChange={hidesResults => updateDraft({ hidesResults })}
            />
          )}
        </SettingsGroup>
        {errorText !== null && (
          <Banner
            tone="error"
            icon="alert-circle-outline"
            message={errorText}
          />
        )}
        <Button
          label={t("polls.editor.send", {
            network: getNetworkName(destination.network)
          })}
          busy={sendMutation.isPending || isQueued}
          onPress={sendPoll}
        />
      </PageContent>
      <DiscardGuard
        hasInput={hasText && !isQueued}
        title={t("polls.editor.discard.title")}
        message={t("polls.editor.discard.message")}
      />
    </Screen>
  );
}
