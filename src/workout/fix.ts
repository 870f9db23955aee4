import type { RecordedPoint } from '@rubato/contract';

/** A fix that has passed the gates. */
export type AcceptedFix = Omit<RecordedPoint, 'distanceM'>;

/** One position, exactly as the receiver reported it. */
export interface Fix extends Omit<AcceptedFix, 'accuracyM'> {
    accuracyM: number | null;
}
