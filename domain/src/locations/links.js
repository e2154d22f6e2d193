import { find } from 'linkifyjs';

// linkifyjs reads CJK punctuation as part of a path, so it receives the runs between such characters.
const CANDIDATE_RUN = /[^\s\u3001\u3002\u300c-\u3011\uff08\uff09\uff0c\uff1b]+/g;
const URL_PARTS = /^(https?:\/\/)?([^/?#\\]*@)?([^/?#\\@:]+)(:\d+)?([/?#].*)?$/i;
// "Conf.Room/B" has a path and a registered top-level domain, but nobody capitalises the latter in a link.
const CAPITALISED_LAST_LABEL = /\.[A-Z][a-z]+$/;

function createJoinAction(linkText) {
    const [, scheme, userInfo = '', host, port = '', path = ''] = URL_PARTS.exec(linkText) ?? [];
    if (!host) {
        return null;
    }
    const hasPath = /^\/./.test(path) && !CAPITALISED_LAST_LABEL.test(host);
    if (!scheme && !hasPath && !/^www\./i.test(host)) {
        return null;
    }
    const label = host.toLowerCase();
    return { type: 'join', url: `${scheme?.toLowerCase() ?? 'https://'}${userInfo}${label}${port}${path}`, label };
}

/** Returns `{ start, end, action }` for each HTTP(S) link of `text` that has a scheme, a `www.` prefix or a path. */
export function findLinkRanges(text) {
    return Array.from(text.matchAll(CANDIDATE_RUN))
        .filter((run) => /[.:]/.test(run[0]))
        .flatMap((run) =>
            find(run[0], 'url').map((link) => ({
                start: run.index + link.start,
                end: run.index + link.end,
                action: createJoinAction(link.value),
            })),
        )
        .filter(({ start, action }) => action !== null && !text.endsWith('://', start));
}
