/** A startup failure that the operator can fix. Its message states the required action. */
export class StartupError extends Error {}

/** Runs an entry point, and reports a StartupError without a stack trace. */
export async function runEntryPoint(main) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
