import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps
} from "@gorhom/bottom-sheet";
import { NavigationContext } from "@react-navigation/native";
import {
  use,
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type PropsWithChildren,
  type ReactNode
} from "react";
import { useTranslation } from "react-i18next";
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type Text as NativeText
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  createThemedStyles,
  MAX_CONTENT_WIDTH,
  radii,
  spacing,
  useWindowLayout
} from "../../theme";
import { SheetFrame } from "./SheetFrame";
import { useHiddenScreens } from "./SheetHost";
import { Text } from "./Text";
import { useIsScreenReaderEnabled } from "./useIsScreenReaderEnabled";

/** A dialog is a card in the middle of an invisible full-height sheet, so that its content survives a resize. */
const DIALOG_PROPS = {
  // After a resize, the library ignores a target position of 0, which 100% would give.
  snapPoints: ["99%"],
  enableDynamicSizing: false,
  enablePanDownToClose: false,
  enableOverDrag: false,
  backgroundComponent: null,
  handleStyle: { opacity: 0 }
};

interface ModalSheetProps {
  visible: boolean;
  /** Called when the user dismisses the sheet. Must set `visible` to false. */
  onClose: () => void;
  title: string;
  /** Rendered in a portal: the session and theme are available, the screen's own contexts are not. */
  children: ReactNode;
}

/** A bottom sheet as high as its content, or a centred dialog in a large window. */
export function ModalSheet({ visible, ...sheetProps }: ModalSheetProps) {
  // BottomSheetModal plays its closing animation when it is unmounted.
  return visible ? <PresentedSheet {...sheetProps} /> : null;
}

function PresentedSheet({
  onClose,
  title,
  children
}: Omit<ModalSheetProps, "visible">) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // When this prop changes, the library reads a shared value while rendering.
  const [topInset] = useState(insets.top + spacing.lg);
  const { width } = useWindowDimensions();
  const isDialog = useWindowLayout().isSplit;
  const sheetMargin = Math.max(0, width - MAX_CONTENT_WIDTH) / 2;
  const sheetRef = useRef<BottomSheetModal>(null);
  const titleRef = useRef<ComponentRef<typeof NativeText>>(null);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  // Undefined for a sheet that belongs to no screen.
  const navigation = use(NavigationContext);
  useHiddenScreens();

  // A notification can open another thread, and the sheet would seem to belong to that one.
  useEffect(
    () => navigation?.addListener("blur", () => onClose()),
    [navigation, onClose]
  );

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
  }, []);

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        onClose();
        return true;
      }
    );
    return () => subscription.remove();
  }, [onClose]);

  // The sheet is not a native window, so the focus would stay on the hidden screen.
  function focusTitle(snapIndex: number) {
    if (isScreenReaderEnabled && snapIndex === 0 && titleRef.current)
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, "focus");
  }

  function handleDismiss() {
    // Also fires after an unmount, when `onClose` could close the caller's next sheet.
    if (sheetRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      onChange={focusTitle}
      onDismiss={handleDismiss}
      // By default, VoiceOver treats the whole sheet as one element.
      accessible={false}
      topInset={topInset}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      style={{ marginHorizontal: isDialog ? 0 : sheetMargin }}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      {...(isDialog && DIALOG_PROPS)}
    >
      <SheetFrame isDialog={isDialog} onPressOutside={onClose}>
        <View
          testID="modal-sheet"
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            isDialog
              ? styles.dialogContent
              : { paddingBottom: insets.bottom + spacing.xxl }
          ]}
        >
          <Text
            ref={titleRef}
            role="heading"
            variant="itemTitle"
            weight="700"
            align="center"
            numberOfLines={3}
            style={styles.title}
          >
            {title}
          </Text>
          {children}
        </View>
      </SheetFrame>
    </BottomSheetModal>
  );
}

function SheetContainer({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View
      role="dialog"
      aria-modal
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      {children}
    </View>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t("common.close")}
      style={[props.style, styles.backdrop]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { pointerEvents: "box-none" },
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderRadius: radii.group,
    backgroundColor: colors.cardBackground
  },
  handle: { width: 40, height: 4, backgroundColor: colors.listSeparator },
  content: { paddingHorizontal: spacing.lg },
  dialogContent: { paddingTop: spacing.lg, paddingBottom: spacing.lg },
  title: { marginTop: spacing.xs, marginBottom: spacing.md }
}));
