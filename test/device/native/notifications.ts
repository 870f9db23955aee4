import { flushEvents } from '../platform';
import { FakeNativeModule } from './registry';

const PRESENTATION_DELAY_MS = 5;

/** Stands for all of expo-notifications' modules, and follows their Android implementation. */
class FakeNotificationsModule extends FakeNativeModule {
    requestPermissionsAsync = jest.fn();

    reset() {
        Object.assign(this, {
            channels: new Map(),
            categories: new Map(),
            pending: new Map(),
            presented: new Map(),
            behaviors: new Map(),
            presentations: [],
            permission: { status: 'granted', canAskAgain: true },
        });
    }

    async setNotificationChannelAsync(id, channel) {
        await flushEvents();
        this.channels.set(id, channel);
    }

    async setNotificationCategoryAsync(id, actions) {
        this.categories.set(id, actions);
    }

    /** Resolves before an immediate notification is presented, and leaves a pending one alone. */
    async scheduleNotificationAsync(identifier, content, trigger) {
        const { presented } = this;
        const channel = this.channels.get(trigger?.channelId);
        const actions = this.categories.get(content.categoryIdentifier);
        const notification = { content, trigger, channel, actions };
        if (trigger?.type === 'timeInterval') {
            this.pending.set(identifier, notification);
        } else if (this.permission.status === 'granted') {
            const delay = new Promise((resolve) => setTimeout(resolve, PRESENTATION_DELAY_MS));
            this.presentations.push(delay.then(() => presented.set(identifier, notification)));
        }
        return identifier;
    }

    async cancelScheduledNotificationAsync(identifier) {
        this.pending.delete(identifier);
    }

    async dismissNotificationAsync(identifier) {
        this.presented.delete(identifier);
    }

    async getPresentedNotificationsAsync() {
        await flushEvents();
        return [...this.presented].map(([identifier, { content }]) => ({
            request: { identifier, content: { dataString: JSON.stringify(content.data) } },
        }));
    }

    async getPermissionsAsync() {
        return this.permission;
    }

    async handleNotificationAsync(identifier, behavior) {
        this.behaviors.set(identifier, behavior);
    }

    /** What the user sees once every post has been presented. */
    async listVisible() {
        await Promise.all(this.presentations);
        return [...this.presented].map(([identifier, details]) => ({ identifier, ...details }));
    }

    async getForegroundBehavior(identifier) {
        const notification = { request: { identifier, content: {} } };
        this.emit('onHandleNotification', { id: identifier, notification });
        await flushEvents();
        return this.behaviors.get(identifier);
    }

    pressAction(actionIdentifier) {
        const notification = { request: { content: {} } };
        this.emit('onDidReceiveNotificationResponse', { actionIdentifier, notification });
    }
}

export const nativeNotifications = new FakeNotificationsModule();
