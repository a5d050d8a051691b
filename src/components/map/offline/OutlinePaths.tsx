import type { ReactElement } from "react";
import { Path } from "react-native-svg";
import { PLACE_TYPE_STROKES } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import type { MapOutline } from "@/services/map/outlines";
import { createPathData, type Projection } from "@/services/map/svgPaths";
import { isRestrictiveType } from "@/services/places/placeTypes";

interface OutlinePathsProps {
  outlines: readonly MapOutline[];
  project: Projection;
}

export function OutlinePaths({ outlines, project }: OutlinePathsProps): ReactElement[] {
  const { scheme } = useTheme();
  return outlines.map(({ key, type, outerRings, innerRings }) => (
    <Path
      key={key}
      d={createPathData([...outerRings, ...innerRings], project)}
      fill={PLACE_TYPE_STROKES[scheme][type]}
      fillOpacity={0.16}
      fillRule="evenodd"
      stroke={PLACE_TYPE_STROKES[scheme][type]}
      strokeWidth={1.75}
      strokeLinejoin="round"
      strokeDasharray={isRestrictiveType(type) ? [6, 3] : undefined}
    />
  ));
}
