import { Snackbar } from 'react-native-paper';
import { useUnistyles } from 'react-native-unistyles';
import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';

const DURATION_MS = 5000;

export function Toast() {
    const { toast } = useServices();
    const { theme } = useUnistyles();
    const message = useAppStore('toast', (state) => state.message);
    if (!message) return null;

    return (
        <Snackbar
            key={message}
            visible
            duration={DURATION_MS}
            onDismiss={() => toast.dismissToast()}
            // Above the tab bar, and never in the way of a press on what it covers.
            wrapperStyle={{
                bottom: theme.controlHeight.large + theme.space.gutter,
                pointerEvents: 'none',
            }}
            style={{ borderRadius: theme.radius.field, marginHorizontal: theme.space.gutter }}
        >
            {message}
        </Snackbar>
    );
}
