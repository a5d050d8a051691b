import type { ReactElement } from "react";
import { RowGroup } from "@/components/core/Card";
import type { RegionId } from "@/constants/regions";
import { getRegionRules } from "@/services/rules/ruleContent";
import { ForestRow, LeashRow } from "./LeashRows";
import { SeasonRow } from "./SeasonRow";
import { ZoneSeasonsRow } from "./ZoneSeasonsRow";

/** A card with a region's leash rule, its forest duty and the state of its seasons today. */
export function LeashSummary({ regionId }: { regionId: RegionId }): ReactElement {
  const rules = getRegionRules(regionId);
  return (
    <RowGroup>
      <LeashRow rules={rules} />
      <ForestRow rules={rules} />
      <SeasonRow rules={rules} />
      {rules.zoneSeasons.length > 0 && <ZoneSeasonsRow seasons={rules.zoneSeasons} />}
    </RowGroup>
  );
}
