import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { NavigationContext } from "@react-navigation/native";
import { type ReactNode, use, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SHEET_SHADOW } from "../../constants/colors";
import { useOverlay } from "../../hooks/useOverlay";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

const DRAG_SLACK: [number, number] = [-8, 8];

// The library's own parts carry English labels for screen readers. Ours have the Close button.
function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.4}
    />
  );
}

function ClearBackdrop({ style, ...props }: BottomSheetBackdropProps): ReactNode {
  return <Backdrop {...props} style={[style, { backgroundColor: "transparent" }]} />;
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, SHEET_SHADOW]} className="rounded-t-sheet bg-card" />;
}

function Handle(): ReactNode {
  return <View className="mt-2.5 h-1 w-10 self-center rounded-full bg-line" />;
}

interface SheetProps {
  title: string;
  /** Does not dim the page, for a sheet whose choices show on it. */
  leavesPageClear?: boolean;
  onClose(): void;
  children: ReactNode;
}

/**
 * A bottom sheet, open for as long as it is rendered. It has no side padding of its own. Put
 * typing on a screen and not in a sheet, where the keyboard leaves too little room.
 */
export function Sheet({ title, leavesPageClear, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const sheet = useRef<BottomSheetModal>(null);
  useOverlay(onClose);

  useEffect(() => {
    const modal = sheet.current;
    modal?.present();
    // The library would leave a sheet open for good if it were unmounted before it began to rise.
    return () => modal?.dismiss();
  }, []);

  return (
    <BottomSheetModal
      ref={sheet}
      // It also slides away after being unmounted, and by then another sheet may be open.
      onDismiss={() => sheet.current && onClose()}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={title}
      // Otherwise the sheet takes sideways drags too, and tabs within it cannot scroll.
      activeOffsetY={DRAG_SLACK}
      stackBehavior="push"
      topInset={insets.top + 16}
      backdropComponent={leavesPageClear ? ClearBackdrop : Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}>
        <View className="flex-row items-center pb-1 pl-gutter pr-2">
          <Text variant="heading" role="heading" className="flex-1">
            {title}
          </Text>
          <IconButton icon="close" tone="muted" label={t("common.close")} onPress={onClose} />
        </View>
        {/* A sheet is drawn outside its screen, so it is handed that screen's navigation. */}
        <NavigationContext value={navigation}>{children}</NavigationContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
