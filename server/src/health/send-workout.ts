import type { HealthSendRequest, HealthSendResult, WorkoutSummary } from '@rubato/contract';
import { ClientError } from 'openid-client';
import type { Context } from '../context';
import { requireService } from '../http/api-error';
import { fetchUpstream, UpstreamStatusError } from '../upstream';
import { findHealthLink, refreshHealthLink } from './links';
import { createIdentifier, createObservation } from './observation';
import type { HealthSettings } from './settings';
import type { Grant } from './smart-client';

const FHIR_MEDIA_TYPE = 'application/fhir+json';

/** A conditional update, so that a repeat changes the same record. Returns the HTTP status. */
async function putObservation(
    settings: HealthSettings,
    grant: Grant,
    workout: WorkoutSummary,
): Promise<number> {
    const { system, value } = createIdentifier(workout.id);
    const query = new URLSearchParams({ identifier: `${system}|${value}` });
    const { status } = await fetchUpstream(`${settings.HEALTH_FHIR_URL}/Observation?${query}`, {
        method: 'PUT',
        headers: {
            Authorization: `Bearer ${grant.accessToken}`,
            Accept: FHIR_MEDIA_TYPE,
            'Content-Type': FHIR_MEDIA_TYPE,
        },
        body: JSON.stringify(createObservation(workout, grant.patientId)),
    });
    return status;
}

function classifyStatus(status: number): HealthSendResult {
    if (status < 300) return 'sent';
    if (status === 401 || status === 403) return 'linkRequired';
    if (status === 408 || status === 429 || status > 500) return 'retryLater';
    return 'failed';
}

/** True if discovery or the token endpoint responded with HTTP 500. */
function isInternalServerError(error: unknown): boolean {
    if (error instanceof UpstreamStatusError) return error.status === 500;
    return (
        error instanceof ClientError &&
        error.cause instanceof Response &&
        error.cause.status === 500
    );
}

export async function sendWorkout(
    context: Context,
    userId: string,
    { healthToken, summary }: HealthSendRequest,
): Promise<HealthSendResult> {
    const settings = requireService(context.config.health, 'The health service');
    const link = await findHealthLink(context, userId, healthToken);
    if (!link) return 'linkRequired';

    try {
        let status = await putObservation(settings, link.grant, summary);
        if (status === 401) {
            const grant = await refreshHealthLink(context, settings, link);
            if (grant) status = await putObservation(settings, grant, summary);
        }
        const result = classifyStatus(status);
        if (result !== 'sent')
            context.logger.warn({ status }, 'The health service rejected a workout');
        return result;
    } catch (error) {
        context.logger.warn({ err: error }, 'A request to the health service failed');
        return isInternalServerError(error) ? 'failed' : 'retryLater';
    }
}
