/** Sample data: every name and number here is fictional. */

export interface SampleTemplate {
  tags: Record<string, string>;
  /** Makes the sample an area of about this radius. */
  radiusM?: number;
  hasPhone?: boolean;
  /** Gives the sample the coordinates of the one before it, so that no zoom separates them. */
  isAtPreviousPosition?: boolean;
  /** Defaults to 1. */
  countPerTown?: number;
}

export const SAMPLE_TEMPLATES: SampleTemplate[] = [
  { tags: { leisure: "dog_park", name: "Hundewiese Musterau", lit: "yes" }, radiusM: 110 },
  { tags: { leisure: "dog_park" }, radiusM: 70, countPerTown: 3 },
  {
    tags: {
      leisure: "dog_park",
      barrier: "fence",
      name: "Pfotenpark Beispielhof",
      opening_hours: "Mo-Su 07:00-22:00",
    },
    radiusM: 50,
  },
  {
    tags: {
      natural: "beach",
      dog: "yes",
      "dog:conditional": "no @ (Jun-Aug)",
      name: "Musterstrand",
    },
    radiusM: 90,
  },
  { tags: { amenity: "dog_training", name: "Hundeschule Sitz & Platz (Muster)" }, hasPhone: true },
  {
    tags: { amenity: "veterinary", name: "Tierklinik Musterberg", opening_hours: "24/7" },
    hasPhone: true,
  },
  {
    tags: {
      amenity: "veterinary",
      name: "Praxis Dr. Beispiel",
      opening_hours: "Mo-Fr 08:00-12:00,14:00-18:00; Sa 09:00-12:00",
      website: "https://example.org/",
    },
    hasPhone: true,
  },
  {
    tags: {
      amenity: "veterinary",
      name: "Kleintiergemeinschaftspraxis am Mustergrabenweiher und Beispielbrückenplatz",
    },
  },
  { tags: { amenity: "animal_shelter", name: "Tierheim Musterfeld" }, hasPhone: true },
  {
    tags: {
      amenity: "cafe",
      dog: "yes",
      name: "Café Musterwau",
      opening_hours: "Tu-Su 09:00-18:00",
      description: "Wassernapf am Eingang.",
    },
  },
  { tags: { amenity: "restaurant", dog: "outside", name: "Gasthaus zum Beispiel" } },
  { tags: { tourism: "camp_site", dog: "leashed", name: "Camping Musterwald" }, hasPhone: true },
  { tags: { amenity: "vending_machine", vending: "excrement_bags" }, countPerTown: 10 },
  { tags: { amenity: "drinking_water" }, countPerTown: 12 },
  { tags: { leisure: "park", dog: "leashed", name: "Stadtpark Musterhöhe" }, radiusM: 180 },
  { tags: { leisure: "playground", dog: "no" }, radiusM: 45, countPerTown: 2 },
  { tags: { leisure: "nature_reserve", name: "Musterried" }, radiusM: 280 },
  { tags: { tourism: "hotel", dog: "yes", name: "Hotel Musterhof" } },
  { tags: { amenity: "pub", dog: "yes", name: "Beispielkeller" }, isAtPreviousPosition: true },
];

/** Real town centres that the samples are scattered around. Two digits complete `phonePrefix`. */
export const SAMPLE_TOWNS = [
  { countryCode: "CH", lat: 46.948, lon: 7.447, phonePrefix: "+41 31 555 01" },
  { countryCode: "CH", lat: 47.3769, lon: 8.5417, phonePrefix: "+41 44 555 01" },
  { countryCode: "CH", lat: 47.5596, lon: 7.5886, phonePrefix: "+41 61 555 01" },
  { countryCode: "DE", lat: 52.52, lon: 13.405, phonePrefix: "+49 30 23125 0" },
  { countryCode: "DE", lat: 48.1374, lon: 11.5755, phonePrefix: "+49 89 99998 0" },
  { countryCode: "AT", lat: 48.2085, lon: 16.3721, phonePrefix: "+43 1 555 01" },
  { countryCode: "FR", lat: 48.8534, lon: 2.3488, phonePrefix: "+33 1 99 00 01" },
  { countryCode: "IT", lat: 45.4643, lon: 9.1895, phonePrefix: "+39 02 5550 01" },
];
