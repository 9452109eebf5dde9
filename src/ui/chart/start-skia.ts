/** A phone has Skia built in. */
export async function startSkia(): Promise<void> {}
