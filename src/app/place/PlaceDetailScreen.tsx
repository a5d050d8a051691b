import Navigation from "lucide-react-native/icons/navigation";
import Share from "lucide-react-native/icons/share-2";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { StackScreenProps } from "@/app/navigation/routes";
import { Button } from "@/components/core/Button";
import { ButtonRow } from "@/components/core/ButtonRow";
import { NoGuaranteeFooter } from "@/components/core/NoGuaranteeFooter";
import { MyVetToggle } from "@/components/emergency/MyVetToggle";
import { PlaceExtract } from "@/components/place/PlaceExtract";
import { PlaceFacts } from "@/components/place/PlaceFacts";
import { PlaceHeading } from "@/components/place/PlaceHeading";
import { PlaceLinks } from "@/components/place/PlaceLinks";
import { PlaceStats } from "@/components/place/PlaceStats";
import { PlaceTopBar } from "@/components/place/PlaceTopBar";
import { PlaceNote } from "@/components/saved/PlaceNote";
import { RADII } from "@/constants/theme";
import { usePlaceActions } from "@/hooks/usePlaceActions";
import { useScrollIntoView } from "@/hooks/useScrollIntoView";

/** The scroll offset at which the map extract has passed beneath the top bar. */
const OPAQUE_BAR_OFFSET = 140;

export function PlaceDetailScreen({
  navigation,
  route,
}: StackScreenProps<"PlaceDetail">): ReactElement {
  const { place } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { openDirections, sharePlace } = usePlaceActions();
  const { scrollViewRef, contentRef, targetRef, ...noteScroll } = useScrollIntoView();
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View className="flex-1 bg-background">
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          ref={scrollViewRef}
          onLayout={noteScroll.onScrollViewLayout}
          onScroll={({ nativeEvent }) =>
            setIsScrolled(nativeEvent.contentOffset.y > OPAQUE_BAR_OFFSET)
          }
          scrollEventThrottle={32}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
        >
          <View ref={contentRef} collapsable={false}>
            <PlaceExtract
              place={place}
              onShowOnMap={(camera) =>
                navigation.popTo("Tabs", { screen: "Map", params: { camera } })
              }
            />
            <View
              className="gap-3 rounded-t-sheet bg-background px-4 pt-5"
              style={{ marginTop: -RADII.sheet }}
            >
              <PlaceHeading place={place} />
              <PlaceStats place={place} />
              <ButtonRow>
                <Button
                  className="grow-[3]"
                  icon={Navigation}
                  label={t("place.directions")}
                  onPress={() => openDirections(place)}
                />
                <Button
                  variant="secondary"
                  className="grow"
                  icon={Share}
                  label={t("place.share")}
                  onPress={() => sharePlace(place)}
                />
              </ButtonRow>
              <PlaceFacts place={place} />
              <View ref={targetRef} onLayout={noteScroll.onTargetLayout}>
                <PlaceNote
                  key={place.id}
                  place={place}
                  onFocusChange={noteScroll.onTargetFocusChange}
                />
              </View>
              <MyVetToggle place={place} />
              <PlaceLinks
                place={place}
                onOpenRules={(regionId) => navigation.navigate("RegionRules", { regionId })}
              />
              <NoGuaranteeFooter />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
      <PlaceTopBar place={place} isOpaque={isScrolled} onBack={navigation.goBack} />
    </View>
  );
}
