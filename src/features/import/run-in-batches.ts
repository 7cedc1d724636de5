const BATCH_SIZE = 500;

function waitForRender(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

/** Calls `processItem` for each item, and lets React draw the progress after each batch. */
export async function runInBatches<Item>(
  items: readonly Item[],
  processItem: (item: Item) => void,
  onProgress: (fraction: number) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const end = Math.min(start + BATCH_SIZE, items.length);
    items.slice(start, end).forEach(processItem);
    onProgress(end / items.length);
    await waitForRender();
  }
}
