/**
 * Returns `enqueueItem(item)`, which resolves to the item's result. Items that arrive while a batch is
 * running form the next one, so an idle queue adds no delay. Batches run one at a time, in order.
 * `processBatch(items)` resolves to one result for each item.
 */
export function createBatchQueue(processBatch, maxBatchSize) {
  const entries = [];
  let isDraining = false;

  async function drainQueue() {
    while (entries.length > 0) {
      const batch = entries.splice(0, maxBatchSize);
      try {
        const results = await processBatch(batch.map((entry) => entry.item));
        batch.forEach((entry, index) => entry.resolve(results[index]));
      } catch (error) {
        batch.forEach((entry) => entry.reject(error));
      }
    }
    isDraining = false;
  }

  return function enqueueItem(item) {
    // setImmediate lets the other packets of this event loop iteration join the first batch.
    if (!isDraining) setImmediate(drainQueue);
    isDraining = true;
    return new Promise((resolve, reject) => entries.push({ item, resolve, reject }));
  };
}
