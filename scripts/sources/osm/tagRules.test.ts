import { classifyTags } from "./tagRules";

function classifyText(text: string): ReturnType<typeof classifyTags> {
  return classifyTags(Object.fromEntries(text.split(" ").map((tag) => tag.split("="))));
}

test.each([
  ["amenity=veterinary", "vet"],
  ["amenity=veterinary veterinary=practice", "vet"],
  ["amenity=veterinary veterinary:treats:horse=yes veterinary:treats:dog=yes", "vet"],
  ["amenity=animal_shelter", "shelterCare"],
  ["amenity=animal_boarding animal_boarding=cat;dog", "shelterCare"],
  ["amenity=animal_training animal_training=horse;dog", "activity"],
  ["amenity=dog_training", "activity"],
  ["leisure=dog_park sport=dog_agility", "activity"],
  ["club=dog", "activity"],
  ["amenity=waste_basket vending=excrement_bags", "wasteBags"],
  ["vending=drinks;dog_excrement_bag", "wasteBags"],
  ["amenity=drinking_water", "water"],
  ["amenity=drinking_water disused:amenity=toilets", "water"],
  ["amenity=fountain drinking_water=yes", "water"],
  ["amenity=water_point drinking_water=yes", "water"],
  ["man_made=water_tap drinking_water=yes", "water"],
  ["natural=spring drinking_water=yes", "water"],
  ["amenity=watering_place dog=yes", "water"],
  ["tourism=camp_site dog=leashed", "dogFriendly"],
  ["tourism=hotel dog=Yes", "dogFriendly"],
  ["amenity=cafe dog=outside", "dogFriendly"],
  ["leisure=playground dog=no", "noDogZone"],
  ["natural=beach dog=no", "noDogZone"],
  ["leisure=nature_reserve dog=no", "noDogZone"],
  ["leisure=park dog=no access=private", "noDogZone"],
  ["natural=beach dog=leashed", "dogBeach"],
  ["natural=beach dog=unleashed", "dogBeach"],
  ["leisure=dog_park barrier=fence", "dogZone"],
  ["leisure=dog_park fenced=yes", "dogZone"],
  ["leisure=dog_park", "offLeash"],
  ["leisure=dog_park barrier=hedge", "offLeash"],
  ["landuse=forest dog=unleashed", "offLeash"],
  ["leisure=nature_reserve dog=leashed access=no", "wildlifeSanctuary"],
  ["boundary=protected_area protect_class=1a", "wildlifeSanctuary"],
  ["leisure=park dog=leashed", "leashZone"],
  ["leisure=park dog=leashed;unleashed", "leashZone"],
  ["leisure=dog_park barrier=fence dog=leashed", "leashZone"],
  ["leisure=dog_park leash=yes", "leashZone"],
])("classifies %s as %s", (text, type) => {
  expect(classifyText(text)).toEqual({ type });
});

test.each([
  ["leisure=park dog=yes", "no matching tag rule"],
  ["amenity=cafe dog=no", "no matching tag rule"],
  ["amenity=cafe", "no matching tag rule"],
  ["highway=path dog=no", "no matching tag rule"],
  ["leisure=garden shop=garden_centre dog=no", "no matching tag rule"],
  ["leisure=playground building=yes dog=no", "no matching tag rule"],
  ["amenity=waste_basket waste=dog_excrement", "no matching tag rule"],
  ["amenity=fountain", "no matching tag rule"],
  ["amenity=watering_place", "no matching tag rule"],
  ["amenity=animal_training", "no matching tag rule"],
  ["boundary=protected_area protect_class=5", "no matching tag rule"],
  ["tourism=constructor dog=yes", "no matching tag rule"],
  ["leisure=dog_park access=private", "private or no access"],
  ["amenity=drinking_water access=no", "private or no access"],
  ["leisure=dog_park dog=no", "dog park tagged dog=no"],
  ["amenity=drinking_water drinking_water=no", "not drinking water"],
  ["amenity=drinking_water disused=yes", "disused or abandoned"],
  ["amenity=drinking_water operational_status=broken", "disused or abandoned"],
  ["leisure=dog_park abandoned:leisure=dog_park", "disused or abandoned"],
  ["amenity=veterinary veterinary:treats:cat=only", "vet for other species"],
  ["amenity=veterinary veterinary=horse", "vet for other species"],
  ["amenity=animal_shelter animal_shelter=cat;wildlife", "shelter for other species"],
])("drops %s as %s", (text, dropReason) => {
  expect(classifyText(text)).toEqual({ dropReason });
});
