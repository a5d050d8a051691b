import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { Icon } from "@/components/core/Icon";
import { ListRow } from "@/components/core/ListRow";

interface BreedOptionRowProps {
  name: string;
  isSelected: boolean;
  onPress: () => void;
}

export function BreedOptionRow({ name, isSelected, onPress }: BreedOptionRowProps): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={name}
      trailing={isSelected && <Icon icon={Check} color="accentText" />}
      onPress={onPress}
    />
  );
}
