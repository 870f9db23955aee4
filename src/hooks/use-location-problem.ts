import { findLocationProblem, type LocationProblem } from '@/services/permissions';
import { useAppStore } from './use-app-store';

export function useLocationProblem(): LocationProblem | null {
    return useAppStore('permissions', ({ state }) => state && findLocationProblem(state));
}
