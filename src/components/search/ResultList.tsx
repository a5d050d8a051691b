import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { RowGroupItem } from "@/components/core/Card";
import { SectionTitle } from "@/components/core/SectionTitle";
import { useBottomInset } from "@/hooks/useBottomInset";

interface ResultRow {
  key: string;
  element: ReactElement;
}

export interface ResultSection {
  key: string;
  title?: string;
  rows: ResultRow[];
}

interface ListItem extends ResultRow {
  /** Items of one type share recycled views. */
  type: string;
}

interface ResultListProps {
  /** A section without rows is left out. */
  sections: ResultSection[];
  header: ReactNode;
  /** Loading, empty and error states. */
  footer: ReactNode;
  /** The list scrolls to its start when this value changes. */
  scrollResetKey: string;
}

function createListItems({ key: sectionKey, title, rows }: ResultSection): ListItem[] {
  if (rows.length === 0) return [];
  const heading = <View className="py-2">{title ? <SectionTitle title={title} /> : null}</View>;
  return [
    { key: sectionKey, type: "heading", element: heading },
    ...rows.map(({ key, element }, index) => ({
      key: `${sectionKey}/${key}`,
      type: sectionKey,
      element: (
        <RowGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          {element}
        </RowGroupItem>
      ),
    })),
  ];
}

export function ResultList({
  sections,
  header,
  footer,
  scrollResetKey,
}: ResultListProps): ReactElement {
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<ListItem>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={sections.flatMap(createListItems)}
      renderItem={({ item }) => item.element}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      // The default would follow a row that a new result moves down, and hide the best match.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomInset + 16 }}
      ListHeaderComponent={<View className="gap-2">{header}</View>}
      ListFooterComponent={<View className="gap-3 pt-3">{footer}</View>}
    />
  );
}
