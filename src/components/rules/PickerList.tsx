import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useRef, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { RowGroupItem } from "@/components/core/Card";
import { SearchHeader } from "@/components/core/SearchHeader";
import { SectionTitle } from "@/components/core/SectionTitle";
import { useBottomInset } from "@/hooks/useBottomInset";
import { MAX_QUERY_LENGTH } from "@/services/search/searchQuery";

interface PickerListProps<Item> {
  searchLabel: string;
  searchText: string;
  onChangeSearchText: (text: string) => void;
  onBack: () => void;
  sections: readonly { title: string | null; items: readonly Item[] }[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  header: ReactElement | null;
  emptyMessage: ReactElement;
  /** Stays below the list and above the keyboard. */
  action?: ReactNode;
}

/** A whole screen with a search field above grouped rows. */
export function PickerList<Item>({
  searchLabel,
  searchText,
  onChangeSearchText,
  onBack,
  sections,
  getKey,
  renderRow,
  header,
  emptyMessage,
  action,
}: PickerListProps<Item>): ReactElement {
  const bottomInset = useBottomInset();
  const rows = sections.flatMap(({ title, items }) =>
    items.map((item, index) => ({
      item,
      title,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  );
  const listRef = useRef<FlashListRef<(typeof rows)[number]>>(null);

  function changeSearchText(text: string): void {
    onChangeSearchText(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <View className="flex-1 bg-background">
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <SearchHeader
          label={searchLabel}
          value={searchText}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={changeSearchText}
          onBack={onBack}
        />
        <FlashList
          ref={listRef}
          data={rows}
          keyExtractor={({ item }) => getKey(item)}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          // A changed filter starts at the top instead of keeping the visible row in place.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: action ? 0 : bottomInset }}
          ListHeaderComponent={header}
          ListEmptyComponent={emptyMessage}
          renderItem={({ item: { item, title, isFirst, isLast } }) => (
            <View className={isLast ? "gap-2 pb-3" : "gap-2"}>
              {isFirst && title !== null && <SectionTitle title={title} />}
              <RowGroupItem isFirst={isFirst} isLast={isLast}>
                {renderRow(item)}
              </RowGroupItem>
            </View>
          )}
        />
        {action && (
          <View
            className="border-t border-border bg-surface px-4 pt-3"
            style={{ paddingBottom: bottomInset + 12 }}
          >
            {action}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
