import { GAME_NETWORK_NAMES, type Score } from '@rubato/contract';
import { signInByMail } from './api-client';
import type { StandIns } from './stand-ins';

const PROFILES = [
    {
        playerName: 'amara',
        displayName: 'Amara Okafor',
        paceSPerKm: 247,
        runsKm: [21.1, 16, 12, 10],
    },
    {
        playerName: 'jonas',
        displayName: 'Jonas Lindqvist',
        paceSPerKm: 281,
        runsKm: [42.2, 18, 10],
    },
    { playerName: 'mei', displayName: 'Mei Tanaka', paceSPerKm: 304, runsKm: [12.4, 10, 8, 5] },
    { playerName: 'tomas', displayName: 'Tomás Rivera', paceSPerKm: 338, runsKm: [10, 7.5, 5] },
    { playerName: 'priya', displayName: 'Priya Nair', paceSPerKm: 372, runsKm: [6.2, 5, 3] },
    { playerName: 'sam', displayName: 'Sam Whitfield', paceSPerKm: 425, runsKm: [3.2] },
];
type Profile = (typeof PROFILES)[number];

/** The friends of every player whose proof comes from the control route. */
export const GAME_FRIEND_NAMES = ['mei', 'priya'];

export interface SampleRunner {
    displayName: string;
    friendCode: string;
}

function createScores({ runsKm, paceSPerKm }: Profile): Score[] {
    return runsKm.map((distanceKm, index) => ({
        // Fixed ids make seeding idempotent.
        workoutId: `00000000-0000-4000-8000-00000000000${index}`,
        activity: 'run',
        distanceM: distanceKm * 1000,
        movingTimeS: distanceKm * paceSPerKm,
        best5kS: distanceKm >= 5 ? 5 * paceSPerKm : null,
        best10kS: distanceKm >= 10 ? 10 * paceSPerKm : null,
    }));
}

async function seedRunner(
    url: string,
    standIns: StandIns,
    profile: Profile,
): Promise<SampleRunner> {
    const { playerName, displayName } = profile;
    const client = await signInByMail(url, standIns.mail, `${playerName}@runners.example`);
    const responses = await Promise.all([
        client.patch('/account', { displayName }),
        ...createScores(profile).map((score) => client.post('/leaderboard/scores', score)),
        ...GAME_NETWORK_NAMES.map((network) =>
            client.post('/game-networks', standIns[network].createProof(playerName)),
        ),
    ]);
    const failure = responses.find(({ status }) => status >= 400);
    if (failure) throw new Error(`Cannot seed ${playerName}: ${JSON.stringify(failure.body)}`);
    await client.post('/auth/logout');
    return { displayName, friendCode: client.account.friendCode };
}

/** Goes through the public API, so the sample data obeys the same rules as real data. */
export async function seedSampleRunners(url: string, standIns: StandIns): Promise<SampleRunner[]> {
    const runners = await Promise.all(
        PROFILES.map((profile) => seedRunner(url, standIns, profile)),
    );
    standIns.mail.messages.length = 0;
    return runners;
}
