import { useIsFocused } from "@react-navigation/native";
import Phone from "lucide-react-native/icons/phone";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { StackScreenProps } from "@/app/navigation/routes";
import { Button } from "@/components/core/Button";
import { HeaderScreen } from "@/components/core/HeaderScreen";
import { Sheet } from "@/components/core/Sheet";
import { EmergencyNumbers } from "@/components/emergency/EmergencyNumbers";
import { GuideContent } from "@/components/emergency/GuideContent";
import { PinnedVets } from "@/components/emergency/PinnedVets";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useEmergencyVets } from "@/hooks/useEmergencyVets";
import { useFirstAidContent } from "@/hooks/useFirstAidContent";

export function FirstAidGuideScreen({
  navigation,
  route,
}: StackScreenProps<"FirstAidGuide">): ReactElement {
  const { guideId } = route.params;
  const { t } = useTranslation();
  const { guides } = useFirstAidContent();
  const vets = useEmergencyVets();
  const isFocused = useIsFocused();
  const bottomInset = useBottomInset();
  const [isCallSheetOpen, setIsCallSheetOpen] = useState(false);

  return (
    <View className="flex-1 bg-background">
      <HeaderScreen gradient="emergency" title={guides[guideId].title} onBack={navigation.goBack}>
        {/* The key remounts the content when another screen covers it, which stops the CPR beat. */}
        <GuideContent key={String(isFocused)} guideId={guideId} />
      </HeaderScreen>
      <View
        className="border-t border-border bg-surface px-4 pt-2.5"
        style={{ paddingBottom: bottomInset + 10 }}
      >
        <Button
          variant="success"
          icon={Phone}
          label={t("emergency.guides.callVet")}
          onPress={() => setIsCallSheetOpen(true)}
        />
      </View>
      {isCallSheetOpen && isFocused && (
        <Sheet title={t("emergency.guides.callVet")} onClose={() => setIsCallSheetOpen(false)}>
          <PinnedVets
            vets={vets}
            onOpenPlace={(place) => navigation.navigate("PlaceDetail", { place })}
            onEditMyVet={() => navigation.navigate("MyVet")}
            onChooseTown={() => navigation.navigate("TownPicker")}
          />
          <Button
            variant="secondary"
            label={t("emergency.guides.backToList")}
            onPress={navigation.goBack}
          />
          {vets.origin && <EmergencyNumbers origin={vets.origin} />}
        </Sheet>
      )}
    </View>
  );
}
