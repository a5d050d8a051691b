// Tests validate the bundled JSON against these schemas. App code imports only the types, so
// nothing is parsed or validated while the Emergency screen opens.
import { z } from "zod";

import { COUNTRY_CODES } from "@/constants/countries";

import { FIRST_AID_GUIDE_IDS } from "./firstAidContent";

const titleSchema = z.string().min(1).max(36);
const sentenceSchema = z.string().max(180).endsWith(".");

const firstAidStepSchema = z.strictObject({
  title: titleSchema,
  body: sentenceSchema.max(110),
});

const firstAidGuideSchema = z.strictObject({
  title: titleSchema,
  signs: z.array(sentenceSchema).min(2).max(4),
  /** In execution order. */
  actions: z.array(sentenceSchema).min(3).max(7),
  /** Each contains its own negation, so it is unambiguous without a heading. */
  warnings: z.array(sentenceSchema).min(1).max(3),
});

export const firstAidContentSchema = z.strictObject({
  steps: z.array(firstAidStepSchema).length(4),
  guides: z.record(z.enum(FIRST_AID_GUIDE_IDS), firstAidGuideSchema),
});

const emergencyNumberSchema = z.strictObject({
  service: z.enum(["general", "police", "fire", "ambulance"]),
  number: z.string().regex(/^\d{3}$/),
});

const poisonLineSchema = z.strictObject({
  name: z.string().min(1),
  /** International format, grouped with spaces for display. */
  number: z.string().regex(/^\+\d+( \d+)+$/),
  sourceUrl: z.url(),
});

export const phoneNumbersSchema = z.strictObject({
  emergencyNumbersSource: z.string().min(1),
  emergencyNumbers: z.record(z.enum(COUNTRY_CODES), z.array(emergencyNumberSchema).min(1)),
  poisonLines: z.partialRecord(z.enum(COUNTRY_CODES), z.array(poisonLineSchema).min(1)),
});

export type FirstAidContent = z.infer<typeof firstAidContentSchema>;
export type EmergencyNumber = z.infer<typeof emergencyNumberSchema>;
export type PoisonLine = z.infer<typeof poisonLineSchema>;
export type PhoneNumbers = z.infer<typeof phoneNumbersSchema>;
