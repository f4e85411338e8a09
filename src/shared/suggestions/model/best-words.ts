export interface ScoredWord {
  id: number;
  cost: number;
  /** The part of `cost` that is for differing from what was typed. */
  editCost: number;
}

/** The few cheapest words seen so far, each once, cheapest first. */
export class BestWords {
  readonly words: ScoredWord[] = [];
  /** A word must cost less than this to get in. */
  limit = Infinity;

  constructor(private readonly size: number) {}

  offer(id: number, cost: number, editCost: number): void {
    const { words } = this;
    let at = 0;
    while (at < words.length && words[at].id !== id) at++;
    if (at < words.length && words[at].cost <= cost) return;
    if (at === this.size) at--;
    for (; at > 0 && words[at - 1].cost > cost; at--) words[at] = words[at - 1];
    words[at] = { id, cost, editCost };
    if (words.length === this.size) this.limit = Math.min(this.limit, words[this.size - 1].cost);
  }
}
