import { accountRoutes } from './account/routes';
import { authRoutes } from './auth/routes';
import { feedbackRoutes } from './feedback/routes';
import { friendRoutes } from './friends/routes';
import { gameNetworkRoutes } from './game-network/routes';
import { healthRoutes } from './health/routes';
import { leaderboardRoutes } from './leaderboard/routes';
import { statusRoutes } from './status/routes';
import { workoutRoutes } from './workouts/routes';

export const ROUTES = [
    ...statusRoutes,
    ...authRoutes,
    ...accountRoutes,
    ...friendRoutes,
    ...workoutRoutes,
    ...leaderboardRoutes,
    ...feedbackRoutes,
    ...gameNetworkRoutes,
    ...healthRoutes,
];
