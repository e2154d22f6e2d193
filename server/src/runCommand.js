/** A failure whose message tells the operator the cause and what to change, so it is printed without a stack trace. */
export class CommandError extends Error {}

/** Runs the body of an entry point. On failure it prints one message and exits with status 1. */
export async function runCommand(command) {
    try {
        await command();
    } catch (error) {
        console.error(error instanceof CommandError ? error.message : error.stack);
        process.exit(1);
    }
}
