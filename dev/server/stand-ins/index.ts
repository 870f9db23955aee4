import { startGameCenter } from './game-center';
import { startHealthService } from './health-service';
import { startMailCatcher } from './mail-catcher';
import { startPlayGames } from './play-games';

export async function startStandIns() {
    const services = await Promise.all([
        startMailCatcher(),
        startGameCenter(),
        startPlayGames(),
        startHealthService(),
    ]);
    const [mail, gameCenter, playGames, health] = services;
    return {
        mail,
        gameCenter,
        playGames,
        health,
        /** The server's settings for these stand-ins. */
        env: { SMTP_URL: mail.url, ...gameCenter.env, ...playGames.env, ...health.env },
        async stop() {
            await Promise.all(services.map((service) => service.stop()));
        },
    };
}
export type StandIns = Awaited<ReturnType<typeof startStandIns>>;
