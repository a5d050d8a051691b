/** Returns a uniformly distributed number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

/** Returns a shuffled copy of `items` (Fisher-Yates). */
export function shuffleItems<Item>(items: readonly Item[], getRandom: RandomSource): Item[] {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index--) {
    const swapIndex = Math.floor(getRandom() * (index + 1));
    [shuffled[index], shuffled[swapIndex]] = [shuffled[swapIndex]!, shuffled[index]!];
  }
  return shuffled;
}
