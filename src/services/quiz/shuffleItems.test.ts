import { shuffleItems } from "./shuffleItems";

test("the 24 equally likely random sequences give all 24 orders of four items", () => {
  const orders = Array.from({ length: 24 }, (_item, index) => {
    const randoms = [(index % 4) / 4, (Math.floor(index / 4) % 3) / 3, Math.floor(index / 12) / 2];
    return shuffleItems(["a", "b", "c", "d"], () => randoms.shift()!).join("");
  });
  expect(new Set(orders).size).toBe(24);
});
