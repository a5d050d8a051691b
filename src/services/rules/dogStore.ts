import { z } from "zod";
import type { StoreDefinition } from "@/services/storage/persistentStore";
import { isBreedId, type BreedId } from "./breedNames";

/** `other` is a mix, or a breed that the picker does not offer. */
export type DogBreed = BreedId | "other";

const storedDogSchema = z
  .object({ breed: z.union([z.literal("other"), z.custom<BreedId>(isBreedId)]) })
  .partial();

export const DOG_STORE: StoreDefinition<z.infer<typeof storedDogSchema>> = {
  key: "dog/v1",
  schema: storedDogSchema,
  shardCount: 1,
};
