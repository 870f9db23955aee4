import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { useServices } from '@/hooks/use-services';
import type { RouteLine } from '@/ports/route-map';
import type { ColoredLine } from '@/workout/route-lines';
import { RouteLegend } from './route-legend';
import { RoutePolyline } from './route-polyline';

const MAP_HEIGHT = 280;

function convertToMapLine({ segmentColor, vertices }: ColoredLine): RouteLine {
    return { segmentColor, coordinates: vertices.map(({ lng, lat }) => [lng, lat]) };
}

/** The route on a map if the build has one, and otherwise as a plain polyline. */
export function RouteCard({ lines }: { lines: ColoredLine[] }) {
    const { routeMap: RouteMap } = useServices();
    const { theme } = useUnistyles();
    const polyline = <RoutePolyline lines={lines} height={MAP_HEIGHT} />;
    return (
        <View style={styles.card}>
            <View style={styles.map}>
                {RouteMap ? (
                    <RouteMap
                        lines={lines.map(convertToMapLine)}
                        colorScheme={theme.colorScheme}
                        fallback={polyline}
                    />
                ) : (
                    polyline
                )}
            </View>
            <RouteLegend />
        </View>
    );
}

const styles = StyleSheet.create(({ colors, radius }) => ({
    card: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.card },
    map: { height: MAP_HEIGHT },
}));
