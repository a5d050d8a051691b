import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADII } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";

const MAX_HEIGHT_RATIO = 0.85;

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  // The Close button serves screen readers; the backdrop's own label is English only.
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
    />
  );
}

function Handle(): ReactElement {
  return <View className="mb-1 mt-2.5 h-1 w-10 self-center rounded-full bg-borderStrong" />;
}

/** A bottom sheet above the tab bar that is open while it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <Overlay onClose={onClose}>
      <BottomSheet
        enablePanDownToClose
        accessible={false}
        accessibilityLabel={title}
        maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
        onClose={onClose}
        backdropComponent={Backdrop}
        backgroundStyle={{
          backgroundColor: colors.background,
          borderRadius: RADII.sheet,
          borderWidth: 1,
          borderColor: colors.border,
        }}
        handleComponent={Handle}
      >
        <BottomSheetScrollView contentContainerStyle={{ paddingBottom: insets.bottom + 20 }}>
          <View className="gap-3 px-4">
            <View className="flex-row items-center pl-1">
              <AppText role="heading" preset="heading" className="flex-1">
                {title}
              </AppText>
              <IconButton icon={X} color="textMuted" label={t("common.close")} onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}
