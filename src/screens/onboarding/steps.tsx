import type { ReactElement } from 'react';
import type { PermissionKind } from '@/ports/permissions';
import type { Services } from '@/services';
import { PermissionStep } from './components/permission-step';
import { ProfileStep } from './components/profile-step';
import { WelcomeStep } from './components/welcome-step';

interface OnboardingStep {
    name: string;
    renderStep: (onDone: () => void) => ReactElement;
    /** Evaluated when the step before it is done. */
    shouldSkip?: (services: Services) => boolean;
}

function createPermissionStep(kind: PermissionKind, prerequisite?: PermissionKind): OnboardingStep {
    return {
        name: kind,
        renderStep: (onDone) => <PermissionStep kind={kind} onDone={onDone} />,
        shouldSkip: ({ stores }) => {
            const { state } = stores.permissions.getState();
            if (prerequisite && state?.[prerequisite] !== 'granted') return true;
            return state?.[kind] === 'granted';
        },
    };
}

const STEPS: OnboardingStep[] = [
    { name: 'welcome', renderStep: (onDone) => <WelcomeStep onDone={onDone} /> },
    { name: 'profile', renderStep: (onDone) => <ProfileStep onDone={onDone} /> },
    createPermissionStep('location'),
    createPermissionStep('backgroundLocation', 'location'),
    createPermissionStep('musicLibrary'),
    createPermissionStep('notifications'),
];

/** The first step, if `name` is missing or unknown. */
export function findStep(name: string | undefined): OnboardingStep {
    return STEPS.find((step) => step.name === name) ?? STEPS[0]!;
}

export function findNextStep(
    current: OnboardingStep,
    services: Services,
): OnboardingStep | undefined {
    return STEPS.slice(STEPS.indexOf(current) + 1).find((step) => !step.shouldSkip?.(services));
}
