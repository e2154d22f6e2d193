import { existsSync } from 'node:fs';

/** Returns the environment variables. A .env file in the working directory supplies those that are not set. */
export function readEnvironment() {
    if (existsSync('.env')) {
        process.loadEnvFile('.env');
    }
    return process.env;
}
