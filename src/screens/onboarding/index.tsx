import { router, useLocalSearchParams } from 'expo-router';
import { useServices } from '@/hooks/use-services';
import { findNextStep, findStep } from './steps';

/** Each step is an entry of the navigation stack, so the system's Back returns to the last one. */
export function OnboardingScreen() {
    const services = useServices();
    const step = findStep(useLocalSearchParams<{ step?: string }>().step);

    function completeStep(): void {
        const nextStep = findNextStep(step, services);
        if (nextStep) router.push({ pathname: '/onboarding', params: { step: nextStep.name } });
        else services.profile.updateProfile({ isOnboarded: true });
    }

    return step.renderStep(completeStep);
}
