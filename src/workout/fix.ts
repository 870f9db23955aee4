import type { RecordedPoint } from '@rubato/contract';
import { interpolatePosition } from './geo';

/** A fix that has passed the gates. */
export type AcceptedFix = Omit<RecordedPoint, 'distanceM'>;

/** One position, exactly as the receiver reported it. */
export interface Fix extends Omit<AcceptedFix, 'accuracyM'> {
    accuracyM: number | null;
}

export function interpolateFix(from: AcceptedFix, to: AcceptedFix, t: number): AcceptedFix {
    return { ...from, ...interpolatePosition(from, to, (t - from.t) / (to.t - from.t)), t };
}
