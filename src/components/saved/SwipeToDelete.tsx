import { useRecyclingState } from "@shopify/flash-list";
import Trash from "lucide-react-native/icons/trash-2";
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { AppText } from "@/components/core/AppText";
import { Icon } from "@/components/core/Icon";

const DELETE_THRESHOLD_PX = 96;

interface SwipeToDeleteProps {
  /** Changes when the list recycles this row for another item. */
  itemKey: string;
  onDelete: () => void;
  /** `isSwiping` lets the row ignore the press that a mouse drag ends with. */
  children: (isSwiping: boolean) => ReactNode;
}

/** Hidden from screen readers, which use the row's own delete action. */
function DeleteBackground(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-1 items-end justify-center bg-danger">
      <View className="min-w-20 items-center gap-0.5 px-3">
        <Icon icon={Trash} color="onFill" />
        <AppText preset="captionStrong" color="onFill">
          {t("saved.delete")}
        </AppText>
      </View>
    </View>
  );
}

/** A swipe to the left past the threshold slides the row out and calls `onDelete`. */
export function SwipeToDelete({ itemKey, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useRecyclingState(false, [itemKey]);
  useLayoutEffect(() => swipeableRef.current?.reset(), [itemKey]);
  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD_PX}
      overshootRight={false}
      renderRightActions={() => <DeleteBackground />}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={() => {
        onDelete();
        // Undo can bring the same item back into this row.
        swipeableRef.current?.reset();
        setIsSwiping(false);
      }}
    >
      {children(isSwiping)}
    </Swipeable>
  );
}
