import type { PushStep, SelfTestResult } from "@sheaf/core/push";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePlatform, useSession } from "../../app/hooks";
import {
  Button,
  Icon,
  SettingsGroup,
  Text,
  useAnnouncement,
  useSnackbar
} from "../../components/ui";
import { iconSizes, MIN_TOUCH_TARGET, spacing } from "../../theme";

export function SelfTest() {
  const { t } = useTranslation();
  const { localNotifications } = usePlatform();
  const { push } = useSession();
  const showSnackbar = useSnackbar();
  const testMutation = useMutation({
    async mutationFn() {
      const result = await push.runSelfTest();
      if (result.failedStep) return result;
      await localNotifications.showNotification({
        id: "selfTest",
        channel: "messages",
        title: t("notifications.test.notification.title"),
        body: t("notifications.test.notification.body")
      });
      return result;
    },
    onError: () => showSnackbar({ message: t("notifications.test.failed") })
  });
  const result = testMutation.data;
  return (
    <>
      {result && <SelfTestSteps result={result} />}
      <Button
        variant="secondary"
        label={t(
          result ? "notifications.test.rerun" : "notifications.test.run"
        )}
        busy={testMutation.isPending}
        onPress={() => testMutation.mutate()}
      />
    </>
  );
}

function SelfTestSteps({ result }: { result: SelfTestResult }) {
  const { t } = useTranslation();
  const { passedSteps, failedStep } = result;
  const passedText = t(
    passedSteps.includes("gateway")
      ? "notifications.test.passedWithGateway"
      : "notifications.test.passed"
  );
  useAnnouncement(
    failedStep ? t(`notifications.test.steps.${failedStep}.advice`) : passedText
  );
  return (
    <SettingsGroup
      label={t("notifications.test.title")}
      footer={failedStep ? undefined : passedText}
    >
      {passedSteps.map(step => (
        <StepRow key={step} step={step} hasPassed />
      ))}
      {failedStep && <StepRow step={failedStep} hasPassed={false} />}
    </SettingsGroup>
  );
}

function StepRow({ step, hasPassed }: { step: PushStep; hasPassed: boolean }) {
  const { t } = useTranslation();
  const title = t(`notifications.test.steps.${step}.title`);
  const advice = t(`notifications.test.steps.${step}.advice`);
  const label = hasPassed
    ? t("notifications.test.passedLabel", { step: title })
    : t("notifications.test.failedLabel", { step: title, advice });
  return (
    <View accessible aria-label={label} style={styles.row}>
      <View style={styles.icon}>
        <Icon
          name={hasPassed ? "checkmark-circle" : "close-circle"}
          size={iconSizes.bar}
          color={hasPassed ? "linkText" : "error"}
        />
      </View>
      <View style={styles.text}>
        <Text variant="label">{title}</Text>
        {!hasPassed && (
          <Text variant="footnote" color="textSecondary">
            {advice}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.smPlus
  },
  icon: { paddingHorizontal: spacing.xsPlus },
  text: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.xxs }
});
