import { FakeNativeModule } from './registry';

class FakeLiveActivity {
    async update(props, staleDateMs) {
        Object.assign(this, { props: JSON.parse(props), staleDateMs });
    }

    /** By default an ended activity stays on the lock screen for hours. */
    async end(dismissalPolicy) {
        if (dismissalPolicy !== 'immediate') return;
        nativeWidgets.activities = nativeWidgets.activities.filter((activity) => activity !== this);
    }
}

/** Follows expo-widgets' LiveActivityFactory.swift. */
class FakeLiveActivityFactory {
    constructor(_name, layout) {
        nativeWidgets.layout = layout;
    }

    start(props, _url, staleDateMs) {
        if (!nativeWidgets.canStart) throw new Error('Live Activities are not available');
        const activity = new FakeLiveActivity();
        void activity.update(props, staleDateMs);
        nativeWidgets.activities.push(activity);
        return activity;
    }

    getInstances() {
        return nativeWidgets.activities;
    }
}

class FakeWidgetsModule extends FakeNativeModule {
    LiveActivityFactory = FakeLiveActivityFactory;

    reset() {
        Object.assign(this, { activities: [], canStart: true });
    }
}

export const nativeWidgets = new FakeWidgetsModule();
