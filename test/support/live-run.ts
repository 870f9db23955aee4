import { DEFAULT_GOALS } from '@/workout/goal';
import { SimulatedRunner } from '../../dev/simulator/runner';
import { VirtualPhone } from '../../dev/stand-ins/virtual-phone';

export const TARGET_SPEED_MPS = 5000 / 1800;

/** Starts a workout on a virtual phone, for tests that intervene while it runs. */
export async function startLiveRun({
    goal = DEFAULT_GOALS.run,
    profile = {},
    phone = new VirtualPhone(),
} = {}) {
    const runner = new SimulatedRunner();
    const spokenTexts = [];
    phone.speech.utterances.subscribe(({ text }) => spokenTexts.push(text));
    await phone.launchApp();
    phone.services.profile.updateProfile(profile);
    phone.services.liveWorkout.startWorkout(goal, runner.getFix(phone.clock.getTimeMs()));
    await phone.advanceSeconds(0);

    return {
        phone,
        runner,
        spokenTexts,
        getSnapshot: () => phone.services.stores.liveWorkout.getState().snapshot,
        getToast: () => phone.services.stores.toast.getState().message,
        async moveRunner(speedMps, durationS) {
            for (let second = 0; second < durationS; second += 1) {
                await phone.advanceTo(phone.clock.getUptimeMs() + 1000);
                runner.advanceOneSecond(speedMps);
                phone.location.deliverFixes([runner.getFix(phone.clock.getTimeMs())]);
            }
            await phone.advanceSeconds(0);
        },
    };
}
