/** A browser offers no such protection. The app's own cover is all there is. */
export async function shieldScreen(): Promise<void> {}
