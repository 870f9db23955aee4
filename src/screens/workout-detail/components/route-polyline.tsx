import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { t } from '@/locale';
import { FILLS } from '@/theme/tokens';
import type { ColoredLine } from '@/workout/route-lines';
import { createRouteDrawing, SEGMENT_COLORS, STROKE_WIDTH } from '../route-drawing';
import { RouteMarker } from './route-marker';

/** About a card's width. On a narrower phone, the picture is scaled down. */
const VIEW_BOX_WIDTH = 344;

/** The route with no map under it. It needs no network. */
export function RoutePolyline({ lines, height }: { lines: ColoredLine[]; height: number }) {
    const { paths, start, end } = createRouteDrawing(lines, VIEW_BOX_WIDTH, height);
    return (
        <View accessible role="img" aria-label={t('workoutDetail.route.label')}>
            <Svg width="100%" height={height} viewBox={`0 0 ${VIEW_BOX_WIDTH} ${height}`}>
                <G fill="none" strokeLinecap="round" strokeLinejoin="round">
                    {/* The outline keeps the pale fills visible on a light card. */}
                    <Path d={Object.values(paths).join('')} stroke={FILLS.onFill} strokeWidth={7} />
                    {SEGMENT_COLORS.map((color) => (
                        <Path
                            key={color}
                            testID={`route-${color}`}
                            d={paths[color]}
                            stroke={FILLS[color]}
                            strokeWidth={STROKE_WIDTH}
                        />
                    ))}
                </G>
                <RouteMarker kind="start" {...start} />
                <RouteMarker kind="end" {...end} />
            </Svg>
        </View>
    );
}
