import { getRuleSets } from "./ruleSets";

describe("getRuleSets", () => {
  it.each([
    ["CH-VD", ["en", "de", "fr"]],
    ["DE-BY", ["en", "de"]],
    ["IE", ["en", "de", "ga"]],
    ["BE", ["en", "de", "nl", "fr"]],
  ] as const)("returns each language of %s once", (regionId, expected) => {
    expect(getRuleSets(regionId).map(({ lang }) => lang)).toEqual(expected);
  });

  it("flattens the facts of a region", () => {
    expect(getRuleSets("CH-VD")[0]).toEqual({
      regionId: "CH-VD",
      lang: "en",
      leash: "seasonal",
      breedingSeasonStart: "04-01",
      breedingSeasonEnd: "07-15",
      breedList: ["American Pit Bull Terrier", "American Staffordshire Terrier", "Rottweiler"],
      competenceProof: "listedBreeds",
      text: expect.stringContaining("From 1 April to 15 July"),
      validFrom: "2008-01-01",
      sourceUrl: null,
      unknownFacts: [],
      unconfirmedFacts: [],
    });
  });

  it("keeps unknown facts apart from absent duties", () => {
    expect(getRuleSets("AL")[0]).toMatchObject({
      leash: "unknown",
      competenceProof: "unknown",
      breedList: null,
      unknownFacts: ["leash", "breedingSeason", "breedList", "competenceProof", "validFrom"],
    });
    expect(getRuleSets("CH-JU")[0]).toMatchObject({
      leash: "none",
      breedList: [],
      unknownFacts: [],
    });
  });

  it.each(["BE", "IT"] as const)("gives no empty list for the local lists of %s", (regionId) => {
    expect(getRuleSets(regionId)[0]!.breedList).toBeNull();
  });

  it("names the facts without a source", () => {
    expect(getRuleSets("CZ")[0]!.unconfirmedFacts).toEqual(["breedList", "competenceProof"]);
  });
});
