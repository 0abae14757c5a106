import { hash } from "node:crypto";

/** The same seed gives the same throws. */
export class Dice {
  private throws = 0;

  constructor(private readonly seed: number) {}

  fraction = () => hash("sha256", `${this.seed}/${this.throws++}`, "buffer").readUInt32BE() / 2 ** 32;
  chance = (probability: number) => this.fraction() < probability;
  between = (min: number, max: number) => min + Math.floor(this.fraction() * (max - min + 1));
  pick = <Item>(items: readonly Item[]): Item | undefined => items[this.between(0, items.length - 1)];

  weighted<Item>(items: readonly (readonly [weight: number, item: Item])[]): Item {
    let left = this.fraction() * items.reduce((total, [weight]) => total + weight, 0);
    return items.find(([weight]) => (left -= weight) < 0)![1];
  }
}
