import { useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { t } from '@/locale';
import { FILLS } from '@/theme/tokens';
import type { ColoredLine } from '@/workout/route-lines';
import { createRouteDrawing, SEGMENT_COLORS } from '../route-drawing';
import { RouteMarker } from './route-marker';

/** The route with no map under it. It needs no network. */
export function RoutePolyline({ lines, height }: { lines: ColoredLine[]; height: number }) {
    const [width, setWidth] = useState(0);
    const drawing = width > 0 ? createRouteDrawing(lines, width, height) : null;

    return (
        <View
            accessible
            role="img"
            aria-label={t('workoutDetail.route.label')}
            style={{ height }}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
            {drawing && (
                <Svg width={width} height={height}>
                    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
                        {/* The outline keeps the pale fills visible on a light card. */}
                        <Path
                            d={Object.values(drawing.paths).join('')}
                            stroke={FILLS.onFill}
                            strokeWidth={7}
                        />
                        {SEGMENT_COLORS.map((color) => (
                            <Path
                                key={color}
                                testID={`route-${color}`}
                                d={drawing.paths[color]}
                                stroke={FILLS[color]}
                                strokeWidth={4.5}
                            />
                        ))}
                    </G>
                    <RouteMarker kind="start" {...drawing.start} />
                    <RouteMarker kind="end" {...drawing.end} />
                </Svg>
            )}
        </View>
    );
}
