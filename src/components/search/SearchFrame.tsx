import type { ComponentProps, ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { SearchHeader } from "@/components/core/SearchHeader";
import { MAX_QUERY_LENGTH } from "@/services/search/searchQuery";

interface SearchFrameProps extends ComponentProps<typeof SearchHeader> {
  children: ReactNode;
}

/** A focused search field above content that stays clear of the keyboard. */
export function SearchFrame({ children, ...headerProps }: SearchFrameProps): ReactElement {
  return (
    <View className="flex-1 bg-background">
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <SearchHeader autoFocus maxLength={MAX_QUERY_LENGTH} {...headerProps} />
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
