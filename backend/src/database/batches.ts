// Both databases cap the values in one statement; 500 rows of our widest table stay well under it.
const BATCH_ROWS = 500;

/** Runs a many-row statement in as many parts as it needs, and not at all for no rows. */
export async function inBatches<Row>(rows: readonly Row[], run: (batch: Row[]) => Promise<unknown>) {
  for (let start = 0; start < rows.length; start += BATCH_ROWS)
    await run(rows.slice(start, start + BATCH_ROWS));
}
