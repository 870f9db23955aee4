import { Circle } from 'react-native-svg';
import { FILLS, THEMES } from '@/theme/tokens';

const LIGHT = THEMES.dark.colors.primary;
const DARK = FILLS.onFill;

/** The same as on the map: the end is smaller than the start, so both show when a loop closes. */
const MARKER_STYLES = {
    start: { r: 9, fill: DARK, stroke: LIGHT },
    end: { r: 6, fill: LIGHT, stroke: DARK },
};

export function RouteMarker({ kind, x, y }: { kind: 'start' | 'end'; x: number; y: number }) {
    return (
        <Circle testID={`route-${kind}`} cx={x} cy={y} strokeWidth={2} {...MARKER_STYLES[kind]} />
    );
}
