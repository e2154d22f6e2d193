import { Notice } from '../../components/Notice.jsx';
import { useIsOnline } from '../../hooks/useConnection.js';
import { useNow } from '../../hooks/useNow.js';
import { usePendingWrites } from '../../hooks/usePendingWrites.js';
import { formatAge } from '../../utils/dateFormats.js';
import { formatChangeCount } from '../../utils/writeDescriptions.js';

function canChangeFigures(write) {
    return write.targetType === 'task' && write.action !== 'comment';
}

/** Gives the age of figures that cannot be refreshed, and the number of queued writes that they do not count. */
export function StaleFiguresNotice({ fetchedAt, hasRefreshFailed }) {
    const now = useNow();
    const isOnline = useIsOnline();
    const writeCount = usePendingWrites().writes.filter(canChangeFigures).length;
    const sentences = [
        isOnline && hasRefreshFailed && 'Couldn’t refresh.',
        (!isOnline || hasRefreshFailed) && `Figures from ${formatAge(fetchedAt, now)}.`,
        writeCount > 0 &&
            `${formatChangeCount(writeCount)} on this phone ${writeCount === 1 ? 'is' : 'are'} not counted yet.`,
    ].filter(Boolean);
    return sentences.length > 0 && <Notice icon="clock" message={sentences.join(' ')} />;
}
