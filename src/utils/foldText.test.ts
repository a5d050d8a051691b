import { foldText } from "./foldText";

describe("foldText", () => {
  it.each([
    ["  BERN ", "bern"],
    ["Łódź", "lodz"],
    ["Tromsø", "tromso"],
    ["Gießen GIEẞEN", "giessen giessen"],
    ["Hafnarfjörður", "hafnarfjordur"],
    ["Þórshöfn", "thorshofn"],
    ["Næstved", "naestved"],
    ["Đakovo", "dakovo"],
    ["İzmir Aydın", "izmir aydin"],
    ["Timișoara Timişoara", "timisoara timisoara"],
    ["Λεμεσός ΛΕΜΕΣΟΣ", "λεμεσοσ λεμεσοσ"],
    ["Київ", "киів"],
    ["L’Aquila, L'Aquila; LʼAquila", "l aquila l aquila l aquila"],
    ["St.\u00a0Gallen – (Ost) 2", "st gallen ost 2"],
    ["Düssel\u00addorf 🐕", "dusseldorf"],
    ["?!", ""],
  ])("folds %j to %j", (text, expected) => {
    expect(foldText(text)).toBe(expected);
  });

  it("folds each Latin, Greek and Cyrillic letter like its decomposed form", () => {
    const letters = [
      [0xc0, 0x21f],
      [0x386, 0x3ce],
      [0x400, 0x45f],
      [0x1e00, 0x1ef9],
    ]
      .flatMap(([first, last]) =>
        Array.from({ length: last! - first! + 1 }, (_, index) =>
          String.fromCharCode(first! + index),
        ),
      )
      .filter((character) => /\p{L}/u.test(character));
    expect(
      letters.filter((letter) => foldText(letter) !== foldText(letter.normalize("NFD"))),
    ).toEqual([]);
  });
});
