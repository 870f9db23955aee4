import { gameNetworkNameSchema } from '@rubato/contract';
import express from 'express';
import { z } from 'zod';
import { GAME_FRIEND_NAMES, type SampleRunner } from './sample-runners';
import type { StandIns } from './stand-ins';

export const AUTH_RETURN_PATH = '/dev/auth-return';

// A browser cannot follow the app's own scheme, so the preview ends its link on this page.
const AUTH_RETURN_PAGE = `<!doctype html>
<title>Returning to Rubato</title>
<script>
    (window.opener ?? window.parent).postMessage({ callbackUrl: location.href }, '*');
</script>`;
const FRAME_BLOCKING_HEADERS = [
    'Content-Security-Policy',
    'Cross-Origin-Opener-Policy',
    'X-Frame-Options',
];

const proofRequestSchema = z.object({ network: gameNetworkNameSchema, playerName: z.string() });

/** The routes behind the dev panel and the browser preview's stand-ins. */
export function createControlRouter(standIns: StandIns, sampleRunners: SampleRunner[]) {
    const router = express.Router();
    router.get('/dev/sign-in-code', ({ query }, response) => {
        const address = typeof query.email === 'string' ? query.email : undefined;
        response.json(standIns.mail.findLatestSignInCode(address));
    });
    router.get('/dev/sample-runners', (_request, response) => response.json(sampleRunners));
    router.post('/dev/game-network-proof', express.json(), (request, response) => {
        const { data: body, error } = proofRequestSchema.safeParse(request.body);
        if (error) return response.status(400).json({ message: z.prettifyError(error) });
        return response.json(
            standIns[body.network].createProof(body.playerName, GAME_FRIEND_NAMES),
        );
    });
    router.get(AUTH_RETURN_PATH, (_request, response) => {
        for (const header of FRAME_BLOCKING_HEADERS) response.removeHeader(header);
        response.send(AUTH_RETURN_PAGE);
    });
    return router;
}
