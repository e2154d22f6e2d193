import { AIRPLANE_MODE_KEY } from '@crewdue/dev/browser/storageKeys.js';

function abortRequest(route) {
    return route.abort('internetdisconnected');
}

/** Fails or restores the page's API requests, and notifies the network monitor. The mode lasts across reloads. */
export async function setAirplaneMode(page, isEnabled) {
    const urlPattern = `${await page.evaluate(() => window.crewdueApiBaseUrl)}/**`;
    await (isEnabled ? page.route(urlPattern, abortRequest) : page.unroute(urlPattern, abortRequest));
    await page.evaluate(
        ([storageKey, isOffline]) => {
            sessionStorage.setItem(storageKey, String(isOffline));
            window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
        },
        [AIRPLANE_MODE_KEY, isEnabled],
    );
}
