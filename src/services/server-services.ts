import { AccountStorage } from '@/storage/account-storage';
import { AccountService } from './account/account';
import { FriendService } from './account/friends';
import { HealthService } from './account/health';
import { LeaderboardService } from './account/leaderboards';
import { SessionService } from './account/session';
import type { ServiceContext } from './context';
import { FeedbackService } from './feedback';
import type { HistoryService } from './history';
import type { HistoryRepository } from './history-repository';
import type { ProfileService } from './profile';
import { SyncService } from './sync/sync';

interface LocalServices {
    history: HistoryService;
    repository: HistoryRepository;
    profile: ProfileService;
}

/** The services that talk to the server. */
export function createServerServices(
    context: ServiceContext,
    { history, repository, profile }: LocalServices,
) {
    const storage = new AccountStorage(context.ports);
    const session = new SessionService(context, storage);
    const shared = { session, storage, repository };
    const health = new HealthService(context, { ...shared, profile });
    const account = new AccountService(context, { ...shared, health });
    const feedback = new FeedbackService(context, session);
    return {
        account,
        feedback,
        friends: new FriendService(session),
        health,
        leaderboards: new LeaderboardService(session, context.ports.gameNetwork),
        sync: new SyncService(context, { ...shared, account, feedback, health, history }),
    };
}
