import { useTranslation } from "react-i18next";
import { useSettings } from "@/context/SettingsContext";
import { useStore } from "@/context/StorageContext";
import { getBreedName } from "@/services/rules/breedNames";
import { DOG_STORE, type DogBreed } from "@/services/rules/dogStore";

interface DogBreedState {
  /** Null while no breed is set. `name` is in the interface language. */
  dog: { breed: DogBreed; name: string } | null;
  isLoading: boolean;
  /** When true, a null `dog` does not mean that no breed is stored. */
  hasReadFailed: boolean;
  retryRead: () => void;
  setBreed: (breed: DogBreed | null) => void;
}

export function useDogBreed(): DogBreedState {
  const { t } = useTranslation();
  const { language } = useSettings();
  const { value, status, store } = useStore(DOG_STORE);
  const { breed } = value;
  return {
    dog: breed
      ? { breed, name: breed === "other" ? t("rules.dog.other") : getBreedName(breed, language) }
      : null,
    isLoading: status === "loading",
    hasReadFailed: status === "readFailed",
    retryRead: () => void store.synchronize(),
    setBreed: (nextBreed) => void store.updateEntry("breed", () => nextBreed ?? undefined),
  };
}
