import type { ReactElement, ReactNode } from "react";
import type { RegionId } from "@/constants/regions";
import { getRegion } from "@/services/regions/regionNames";
import { getNationalRules, getRegionRules } from "@/services/rules/ruleContent";
import { DogCard } from "./DogCard";
import { RuleFacts } from "./RuleFacts";
import { RuleTexts } from "./RuleTexts";

interface RegionRulesContentProps {
  regionId: RegionId;
  onChooseBreed: () => void;
  /** Further cards, above the long texts. */
  children?: ReactNode;
}

/** The cards of one region's page. */
export function RegionRulesContent({
  regionId,
  onChooseBreed,
  children,
}: RegionRulesContentProps): ReactElement {
  const rules = getRegionRules(regionId);
  const nationalRules = getNationalRules(getRegion(regionId).countryCode);
  return (
    <>
      <RuleFacts key={regionId} rules={rules} nationalRules={nationalRules} />
      <DogCard regionId={regionId} onChooseBreed={onChooseBreed} />
      {children}
      <RuleTexts rules={rules} nationalRules={nationalRules} />
    </>
  );
}
