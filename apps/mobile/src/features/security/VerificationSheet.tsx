import type { VerificationState } from "@sheaf/core/crypto";
import { useEffect, type ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useObservable, usePlatform, useSession } from "../../app/hooks";
import {
  BusyLine,
  Button,
  ModalSheet,
  Text,
  useAnnouncement,
  useSnackbar
} from "../../components/ui";
import { spacing } from "../../theme";
import { EmojiGrid } from "./EmojiGrid";
import { StatusIcon } from "./StatusIcon";

/** Shows an emoji comparison over any screen, whichever device started it. */
export function VerificationSheet() {
  const { t } = useTranslation();
  const { triggerHaptic } = usePlatform();
  const showSnackbar = useSnackbar();
  const { verification } = useSession().security;
  const state = useObservable(verification.state);
  const isDone = state.phase === "done";

  useEffect(() => {
    if (!isDone) return;
    triggerHaptic("success");
    showSnackbar({ message: t("security.comparison.complete") });
    void verification.closeVerification();
  }, [isDone, showSnackbar, t, triggerHaptic, verification]);

  return (
    <ModalSheet
      visible={state.phase !== "idle" && !isDone}
      title={t("security.comparison.title")}
      onClose={() => void verification.closeVerification()}
    >
      <View style={styles.content}>
        <VerificationStep state={state} />
      </View>
    </ModalSheet>
  );
}

function VerificationStep({ state }: { state: VerificationState }) {
  const { t } = useTranslation();
  const { verification } = useSession().security;
  useAnnouncement(
    state.phase === "comparing"
      ? t("security.comparison.instruction")
      : undefined
  );
  const renderCloseButton = (label: string) => (
    <Button
      label={label}
      variant="secondary"
      onPress={() => void verification.closeVerification()}
    />
  );

  switch (state.phase) {
    case "idle":
    case "done":
      return null;
    case "incoming":
      return (
        <>
          <StepSummary
            icon="shield-outline"
            tone="success"
            title={t("security.comparison.incomingTitle")}
            description={t("security.comparison.incoming", {
              deviceName: state.deviceName
            })}
          />
          <Button
            label={t("security.comparison.accept")}
            onPress={() => void verification.acceptRequest()}
          />
          {renderCloseButton(t("security.comparison.decline"))}
        </>
      );
    case "requested":
    case "connecting":
      return (
        <>
          <StatusIcon icon="laptop-outline" tone="success" shape="circle" />
          <BusyLine label={t(`security.comparison.${state.phase}`)} />
          {renderCloseButton(t("common.cancel"))}
        </>
      );
    case "comparing":
      return (
        <>
          <Text variant="field" align="center">
            {t("security.comparison.instruction")}
          </Text>
          <EmojiGrid emoji={state.emoji} />
          {state.isConfirmed ? (
            <>
              <BusyLine label={t("security.comparison.connecting")} />
              {renderCloseButton(t("common.cancel"))}
            </>
          ) : (
            <>
              <Button
                label={t("security.comparison.match")}
                onPress={() => void verification.confirmMatch()}
              />
              <Button
                label={t("security.comparison.mismatch")}
                variant="destructive"
                onPress={() => void verification.reportMismatch()}
              />
            </>
          )}
        </>
      );
    case "failed":
      return (
        <>
          <StepSummary
            icon="alert-circle-outline"
            tone="error"
            title={t("security.comparison.failedTitle")}
            description={t(`security.comparison.failures.${state.reason}`)}
          />
          <Button
            label={t("security.tryAgain")}
            onPress={() => void verification.retryVerification()}
          />
          {renderCloseButton(t("common.cancel"))}
        </>
      );
  }
}

interface StepSummaryProps extends Omit<
  ComponentProps<typeof StatusIcon>,
  "shape"
> {
  title: string;
  description: string;
}

function StepSummary({ title, description, ...iconProps }: StepSummaryProps) {
  useAnnouncement(`${title}. ${description}`);
  return (
    <View style={styles.summary}>
      <StatusIcon {...iconProps} shape="circle" />
      <Text variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.sm },
  summary: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md
  }
});
