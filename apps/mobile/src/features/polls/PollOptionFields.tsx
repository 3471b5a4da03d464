import { MIN_OPTION_COUNT, type PollDraftError } from "@sheaf/core/polls";
import { useTranslation } from "react-i18next";
import { KeyboardController } from "react-native-keyboard-controller";
import { Button, IconButton, Text, TextField } from "../../components/ui";

const MAX_OPTION_LENGTH = 100;

interface PollOptionFieldsProps {
  options: string[];
  maxOptionCount: number;
  errors: PollDraftError[];
  onChange: (options: string[]) => void;
}

/** Makes the return key move to the next field. */
export const NEXT_FIELD_PROPS = {
  returnKeyType: "next",
  submitBehavior: "submit",
  onSubmitEditing: () => KeyboardController.setFocusTo("next")
} as const;

export function PollOptionFields({
  options,
  maxOptionCount,
  errors,
  onChange
}: PollOptionFieldsProps) {
  const { t } = useTranslation();

  function describeError(optionIndex: number) {
    const error = errors.find(
      candidate => candidate.optionIndex === optionIndex
    );
    return error?.optionIndex === undefined
      ? undefined
      : t(`polls.editor.errors.${error.reason}`);
  }

  return (
    <>
      {options.map((text, optionIndex) => (
        <TextField
          key={optionIndex}
          {...NEXT_FIELD_PROPS}
          autoFocus={optionIndex >= MIN_OPTION_COUNT}
          label={t("polls.editor.option", { number: optionIndex + 1 })}
          icon="ellipse-outline"
          maxLength={MAX_OPTION_LENGTH}
          value={text}
          error={describeError(optionIndex)}
          onChangeText={newText =>
            onChange(
              options.map((oldText, index) =>
                index === optionIndex ? newText : oldText
              )
            )
          }
          trailing={
            options.length > MIN_OPTION_COUNT && (
              <IconButton
                icon="remove-circle-outline"
                label={t("polls.editor.removeOption", {
                  number: optionIndex + 1
                })}
                onPress={() =>
                  onChange(
                    options.filter((_text, index) => index !== optionIndex)
                  )
                }
              />
            )
          }
        />
      ))}
      {options.length < maxOptionCount ? (
        <Button
          label={t("polls.editor.addOption")}
          icon="add"
          variant="text"
          compact
          onPress={() => onChange([...options, ""])}
        />
      ) : (
        <Text variant="footnote" color="textSecondary" align="center">
          {t("polls.editor.optionLimit", { count: maxOptionCount })}
        </Text>
      )}
    </>
  );
}
