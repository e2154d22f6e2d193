import { AIRPLANE_MODE_KEY } from '@crewdue/dev/browser/storageKeys.js';

function abortRequest(route) {
    return route.abort('internetdisconnected');
}

/** Fails or restores the page's API requests without telling the app. The page itself can still be reloaded. */
export async function setApiReachable(page, isReachable) {
    const urlPattern = `${await page.evaluate(() => window.crewdueApiBaseUrl)}/**`;
    await (isReachable ? page.unroute(urlPattern, abortRequest) : page.route(urlPattern, abortRequest));
}

/** Like setApiReachable, and the network monitor reports it too. The mode lasts across reloads. */
export async function setAirplaneMode(page, isEnabled) {
    await setApiReachable(page, !isEnabled);
    await page.evaluate(
        ([storageKey, isOffline]) => {
            sessionStorage.setItem(storageKey, String(isOffline));
            window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
        },
        [AIRPLANE_MODE_KEY, isEnabled],
    );
}
