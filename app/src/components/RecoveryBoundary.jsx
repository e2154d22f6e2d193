import { Component } from 'react';
import { EmptyListMessage } from './EmptyListMessage.jsx';
import { HeaderBar } from './HeaderBar.jsx';
import { ScreenContainer } from './Screen.jsx';
import { ScreenScrollView } from './ScreenContent.jsx';

/** Shows a recovery screen after a render error. The write queue is mounted above it, and keeps sending. */
export class RecoveryBoundary extends Component {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    render() {
        if (!this.state.hasError) {
            return this.props.children;
        }
        return (
            <ScreenContainer>
                <HeaderBar title="Crewdue" />
                <ScreenScrollView>
                    <EmptyListMessage
                        icon="alert-circle"
                        tone="error"
                        title="Something went wrong"
                        message="The changes you saved are safe, and will still be sent."
                        actionLabel="Back to tasks"
                        onAction={() => this.setState({ hasError: false })}
                    />
                </ScreenScrollView>
            </ScreenContainer>
        );
    }
}
