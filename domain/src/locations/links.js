import { find } from 'linkifyjs';

// linkifyjs reads format characters and non-ASCII punctuation as part of a path, so it receives the runs between them.
const CANDIDATE_RUN = /[^\s\p{Cf}“”„‘’«»…—،؛、。「-】（），；！]+/gu;
// A word that follows a link without a space, as in "/j/123;Room 4" and "/j/123から参加".
const ADJOINING_WORD = /[,;][A-Z][a-z]+$|(?<=[A-Za-z\d])[\u0e00-\u0e7f\u3040-\u9fff\uac00-\ud7af][^/?=.]*$/;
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
            find(run[0], 'url').map((link) => {
                const start = run.index + link.start;
                const linkText = link.value.replace(ADJOINING_WORD, '');
                return { start, end: start + linkText.length, action: createJoinAction(linkText) };
            }),
        )
        .filter(({ start, action }) => action !== null && !text.endsWith('://', start));
}
