import type { AcceptedFix, Fix } from '../fix';
import { getDistanceM } from '../geo';

export const MAX_ACCURACY_M = 30;

/** This many consecutive jumps that agree with each other replace the last accepted fix. */
const RELOCATION_FIX_COUNT = 3;

export interface GateResult {
    fixes: AcceptedFix[];
    /** The step from the previous accepted fix to `fixes[0]` is an error and earns no distance. */
    isRelocation: boolean;
}

const REJECTED: GateResult = { fixes: [], isRelocation: false };

export function isUsableFix(fix: Fix): fix is AcceptedFix {
    const { t, lat, lng, accuracyM } = fix;
    const isAccurate = accuracyM !== null && accuracyM > 0 && accuracyM <= MAX_ACCURACY_M;
    const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
    return Number.isFinite(t) && isAccurate && isInRange && !(lat === 0 && lng === 0);
}

function normalizeOptionalFields(fix: AcceptedFix, maxSpeedMps: number): AcceptedFix {
    const { speedMps, altitudeM } = fix;
    // iOS reports an unknown speed as -1.
    const hasSpeed = speedMps !== null && speedMps >= 0 && speedMps <= maxSpeedMps;
    return {
        ...fix,
        speedMps: hasSpeed ? speedMps : null,
        altitudeM: Number.isFinite(altitudeM) ? altitudeM : null,
    };
}

/** Drops fixes that are inaccurate, out of order or an impossible jump. */
export class FixGate {
    private jumps: AcceptedFix[] = [];

    constructor(
        private readonly maxSpeedMps: number,
        private lastFix: AcceptedFix | null,
    ) {}

    checkFix(rawFix: Fix): GateResult {
        const latestMs = (this.jumps.at(-1) ?? this.lastFix)?.t ?? -Infinity;
        if (!isUsableFix(rawFix) || rawFix.t <= latestMs) return REJECTED;

        const fix = normalizeOptionalFields(rawFix, this.maxSpeedMps);
        if (this.isReachable(this.lastFix, fix)) return this.acceptFixes([fix], false);

        this.jumps = this.isReachable(this.jumps.at(-1), fix) ? [...this.jumps, fix] : [fix];
        return this.jumps.length < RELOCATION_FIX_COUNT
            ? REJECTED
            : this.acceptFixes(this.jumps, true);
    }

    private acceptFixes(fixes: AcceptedFix[], isRelocation: boolean): GateResult {
        this.lastFix = fixes.at(-1)!;
        this.jumps = [];
        return { fixes, isRelocation };
    }

    private isReachable(from: AcceptedFix | null | undefined, to: AcceptedFix): boolean {
        return !from || getDistanceM(from, to) <= (this.maxSpeedMps * (to.t - from.t)) / 1000;
    }
}
