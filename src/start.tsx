// Unistyles must be configured before any component creates a style sheet.
import '@/theme/unistyles';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { ServicesContext } from '@/hooks/use-services';
import type { Ports } from '@/ports';
import { createServices, type Services } from '@/services';

/** The services start at once, because the system can run the app with no screen mounted. */
export function startApp(ports: Ports): Services {
    const services = createServices(ports);
    const routes = require.context('./routes');

    void preventAutoHideAsync();
    registerRootComponent(function App() {
        return (
            <ServicesContext value={services}>
                <ExpoRoot context={routes} />
            </ServicesContext>
        );
    });
    return services;
}
