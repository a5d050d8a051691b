import { namesOtherSpeciesOnly } from "./vetSpecies";

test.each([
  "Klinik für Nutztiere und Pferde",
  "GROSSTIERPRAXIS Muster",
  "Großtierpraxis Muster",
  "Clinique Équine du Lac",
  "Example Equine Hospital",
  "Example Farm Vets",
  "Paardenkliniek Voorbeeld",
  "Ośrodek Rehabilitacji Dzikich Zwierząt",
  "Lecznica Zwierząt Egzotycznych",
  "Centro Recupero Fauna Selvatica",
  "Clinica Veterinaria Animali Esotici",
  "Clinique des Nouveaux Animaux de Compagnie (NAC)",
  "Haszonállat-gyógyászati Klinika",
  "The Cat Clinic",
  "Katzenpraxis Muster",
])("marks %j", (name) => {
  expect(namesOtherSpeciesOnly(name)).toBe(true);
});

test.each([
  "",
  "Praxis für Kleintiere und Pferde",
  "Klein- und Großtierpraxis",
  "Small Animal and Equine Practice",
  "Lecznica dla koni i małych zwierząt",
  "Clínica Canina y Felina",
  "Dog and Cat Clinic",
  "White Horse Vets",
  "Tierarztpraxis am Pferdemarkt",
  "Ambulatorio Rossi",
  "Dott. Cavallo",
  "Tierklinik Wildeshausen",
  "Tierarztpraxis Dr. Vogel",
  "Cabinet du Chat Perché",
  "Clínica Fauna",
])("does not mark %j", (name) => {
  expect(namesOtherSpeciesOnly(name)).toBe(false);
});
