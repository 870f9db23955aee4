import express from 'express';
import { z } from 'zod';
import type { StandIns } from './stand-ins';

const faultsSchema = z.strictObject({
    /** Waits this long before handling each API request. */
    delayMs: z.int().min(0).max(120_000),
    /** Answers each API request with HTTP 500, without handling it. */
    isServerFailing: z.boolean(),
    /** Handles each API request, then closes the connection without a response. */
    isDroppingResponses: z.boolean(),
    /** Makes the health service answer each send with HTTP 500. */
    isHealthServiceFailing: z.boolean(),
});
export type Faults = z.infer<typeof faultsSchema>;

export const NO_FAULTS: Faults = {
    delayMs: 0,
    isServerFailing: false,
    isDroppingResponses: false,
    isHealthServiceFailing: false,
};

/** The router serves `/dev/faults`, and applies the faults to every other request. */
export function createFaultInjector({ health }: StandIns) {
    const faults = { ...NO_FAULTS };

    function setFaults(changes: Partial<Faults>): void {
        Object.assign(faults, changes);
        health.behavior.forcedStatus = faults.isHealthServiceFailing ? 500 : null;
    }

    const router = express.Router();
    router.get('/dev/faults', (_request, response) => response.json(faults));
    router.patch('/dev/faults', express.json(), (request, response) => {
        const { data: changes, error } = faultsSchema.partial().safeParse(request.body);
        if (error) return response.status(400).json({ message: z.prettifyError(error) });
        setFaults(changes);
        return response.json(faults);
    });
    router.use((_request, _response, next) =>
        faults.delayMs > 0 ? setTimeout(next, faults.delayMs) : next(),
    );
    router.use((_request, response, next) => {
        if (faults.isDroppingResponses) response.end = () => response.destroy();
        next(faults.isServerFailing ? new Error('Simulated server failure') : undefined);
    });
    return { router, setFaults };
}
