import { serveWebExport } from './webExport.js';

/** Serves one production bundle to every worker, unless APP_URL names a running app. Returns the teardown. */
export default async function setUpApp() {
    if (process.env.APP_URL) {
        return undefined;
    }
    const { appUrl, close } = await serveWebExport();
    process.env.APP_URL = appUrl;
    return close;
}
