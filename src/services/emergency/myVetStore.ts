import { z } from "zod";
import type { StoreDefinition } from "@/services/storage/persistentStore";

/** Name and phone are copies, so that the vet can be called without any place data. */
const myVetSchema = z.object({
  name: z.string().min(1),
  phone: z.string().min(1).nullable(),
  /** Set when the vet was marked on its detail screen. */
  place: z.object({ id: z.string(), lat: z.number(), lon: z.number() }).optional(),
});

const storedMyVetSchema = z.object({ vet: myVetSchema }).partial();

export type MyVet = z.infer<typeof myVetSchema>;

export const MY_VET_STORE: StoreDefinition<z.infer<typeof storedMyVetSchema>> = {
  key: "myVet/v1",
  schema: storedMyVetSchema,
  shardCount: 1,
};
