/** Receives the completed fraction of a long operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

const ITEMS_PER_BATCH = 1000;

/** Returns a listener for one phase, which covers `start` to `end` of the whole operation. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress?.(start + fraction * (end - start));
}

/** Yields to the event loop between batches, so that the screen can draw the progress. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item));
    if (results.length % ITEMS_PER_BATCH !== 0) continue;
    onProgress?.(results.length / items.length);
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
  onProgress?.(1);
  return results;
}
