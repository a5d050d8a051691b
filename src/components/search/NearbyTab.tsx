import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { OriginRequest } from "@/components/location/OriginRequest";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useNearbyOrigin } from "@/hooks/useOrigin";
import { NearbyResultList } from "./NearbyResultList";

type NearbyTabProps = Omit<ComponentProps<typeof NearbyResultList>, "origin">;

export function NearbyTab(props: NearbyTabProps): ReactElement {
  const { t } = useTranslation();
  const origin = useNearbyOrigin();
  const bottomInset = useBottomInset();
  if (origin) return <NearbyResultList origin={origin} {...props} />;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ padding: 16, paddingTop: 8, paddingBottom: bottomInset + 16 }}
    >
      <OriginRequest title={t("search.originNeeded")} onChooseTown={props.onChooseTown} />
    </ScrollView>
  );
}
