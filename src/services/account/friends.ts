import type { Friend } from '@rubato/contract';
import type { SessionService } from './session';

export class FriendService {
    constructor(private readonly session: SessionService) {}

    fetchFriends(): Promise<Friend[]> {
        return this.session.callBackend((backend) => backend.fetchFriends());
    }

    addFriend(friendCode: string): Promise<Friend> {
        return this.session.callBackend((backend) => backend.addFriend(friendCode));
    }

    removeFriend({ id }: Friend): Promise<void> {
        return this.session.callBackend((backend) => backend.removeFriend(id));
    }
}
