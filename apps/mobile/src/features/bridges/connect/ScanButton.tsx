import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StatusBar, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsUnlocked, usePlatform } from "../../../app/hooks";
import { PermissionRefusedSheet } from "../../../components/PermissionRefusedSheet";
import { IconButton, Text, useSnackbar } from "../../../components/ui";
import type { CodeScannerProps } from "../../../platform/code-scanner/types";
import {
  createThemedStyles,
  darkTheme,
  iconSizes,
  radii,
  spacing
} from "../../../theme";
import { CODE_SIZE } from "./DisplayedCode";

/** Asks for the camera, then scans one code on a full screen. */
export function ScanButton({
  onCodeScanned
}: Pick<CodeScannerProps, "onCodeScanned">) {
  const { t } = useTranslation();
  const platform = usePlatform();
  // On Android a modal that opens after the lock screen is drawn above it.
  const isUnlocked = useIsUnlocked();
  const showSnackbar = useSnackbar();
  const [overlay, setOverlay] = useState<"scanner" | "refusal" | null>(null);
  const closeOverlay = () => setOverlay(null);
  const showFailure = () =>
    showSnackbar({ message: t("connect.scanner.failed") });
  const permissionMutation = useMutation({
    mutationFn: () => platform.permissions.requestPermission("camera"),
    onSuccess: isGranted => setOverlay(isGranted ? "scanner" : "refusal"),
    onError: showFailure
  });

  function handleCode(text: string) {
    closeOverlay();
    platform.triggerHaptic("light");
    onCodeScanned(text);
  }

  function handleError(error: Error) {
    closeOverlay();
    platform.logger.warn("scanner.failed", error);
    showFailure();
  }

  return (
    <>
      <IconButton
        icon="scan"
        iconSize={iconSizes.row}
        label={t("connect.scanner.open")}
        onPress={() => permissionMutation.mutate()}
      />
      {overlay === "scanner" && isUnlocked && (
        <ScannerModal
          onCodeScanned={handleCode}
          onError={handleError}
          onClose={closeOverlay}
        />
      )}
      <PermissionRefusedSheet
        permission="camera"
        visible={overlay === "refusal"}
        onClose={closeOverlay}
      />
    </>
  );
}

function ScannerModal({
  onClose,
  ...scannerProps
}: CodeScannerProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { CodeScanner } = usePlatform();
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View style={styles.screen}>
        <StatusBar barStyle="light-content" />
        <CodeScanner {...scannerProps} />
        <View style={styles.frame} />
        <View style={[styles.hint, { bottom: insets.bottom + spacing.xxxl }]}>
          <Text variant="label" align="center">
            {t("connect.scanner.hint")}
          </Text>
        </View>
        <View style={[styles.close, { top: insets.top + spacing.sm }]}>
          <IconButton
            icon="close"
            variant="floating"
            color="textPrimary"
            label={t("common.close")}
            onPress={onClose}
          />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: darkTheme.colors.timelineBackground
  },
  frame: {
    width: CODE_SIZE,
    height: CODE_SIZE,
    borderRadius: radii.group,
    borderWidth: 3,
    borderColor: colors.onBrand,
    pointerEvents: "none"
  },
  hint: {
    position: "absolute",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.smPlus,
    borderRadius: radii.group,
    backgroundColor: colors.cardBackground
  },
  close: { position: "absolute", left: spacing.lg }
}));
