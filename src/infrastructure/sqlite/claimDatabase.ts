/** A phone runs one copy of the app, so the database is always this copy's to open. */
export async function claimDatabase(): Promise<void> {}
