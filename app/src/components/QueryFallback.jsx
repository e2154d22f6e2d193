import { useCloseScreen } from '../hooks/useCloseScreen.js';
import { EmptyListMessage } from './EmptyListMessage.jsx';
import { ListSkeleton } from './Skeleton.jsx';

const FAILURE_MESSAGES = {
    offline: {
        icon: 'wifi-off',
        tone: 'warning',
        title: 'This needs a connection',
        message: 'It isn’t saved on this phone yet, and will load once you’re back online.',
    },
    error: {
        icon: 'alert-circle',
        tone: 'error',
        title: 'Couldn’t load this',
        message: 'Something went wrong on the server.',
    },
};

/** Renders the state of a read hook that has nothing to show; `children` is the empty state of a ready query. */
export function QueryFallback({ status, onRetry, skeleton = <ListSkeleton />, children = null }) {
    const closeScreen = useCloseScreen();
    if (status === 'ready') {
        return children;
    }
    if (status === 'loading') {
        return skeleton;
    }
    if (status === 'removed') {
        return (
            <EmptyListMessage
                icon="trash-2"
                tone="muted"
                title="This item was removed"
                message="It was deleted, or is no longer shared with you."
                actionLabel="Go back"
                onAction={closeScreen}
            />
        );
    }
    return <EmptyListMessage {...FAILURE_MESSAGES[status]} actionLabel="Try again" onAction={onRetry} />;
}
