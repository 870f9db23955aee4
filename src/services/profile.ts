import type { Activity, Goal } from '@rubato/contract';
import type { Ports } from '@/ports';
import type { SettingsStorage } from '@/storage/settings-storage';
import { DEFAULT_GOALS } from '@/workout/goal';
import { profileSchema, type Profile } from '@/workout/profile';
import { tryWrite, type ServiceContext } from './context';

/** A new user's settings, with units proposed from the phone's region. */
export function createDefaultProfile({ ids, clock, deviceInfo }: Ports): Profile {
    return profileSchema.parse({
        id: ids.createUuid(),
        createdAt: new Date(clock.getTimeMs()).toISOString(),
        units: deviceInfo.measurementSystem === 'metric' ? 'km' : 'mi',
        weightUnit: deviceInfo.measurementSystem === 'us' ? 'lb' : 'kg',
    });
}

/** The user's settings and remembered goals. */
export class ProfileService {
    constructor(
        private readonly context: ServiceContext,
        private readonly storage: SettingsStorage,
    ) {}

    /** The change applies even if it cannot be stored, so a full phone can still run a workout. */
    updateProfile(change: Partial<Profile>): void {
        const store = this.context.stores.profile;
        const profile = profileSchema.parse({ ...store.getState(), ...change });
        store.setState(profile);
        tryWrite(this.context, () => this.storage.writeProfile(profile));
    }

    getLastGoal(activity: Activity): Goal {
        return this.storage.readGoal(activity) ?? DEFAULT_GOALS[activity];
    }

    rememberGoal(goal: Goal): void {
        tryWrite(this.context, () => this.storage.writeGoal(goal));
        this.updateProfile({ activity: goal.activity });
    }
}
