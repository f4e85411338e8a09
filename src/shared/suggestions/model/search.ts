/** The first index in `[low, high)` whose value is at least `target`, or `high`. */
export function lowerBound<T>(sorted: ArrayLike<T>, target: T, low: number = 0, high: number = sorted.length): number {
  while (low < high) {
    const middle = low + ((high - low) >>> 1);
    if (sorted[middle] < target) low = middle + 1;
    else high = middle;
  }
  return low;
}
