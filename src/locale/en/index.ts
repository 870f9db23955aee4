import { account } from './account';
import { achievements } from './achievements';
import { common } from './common';
import { device } from './device';
import { feedback } from './feedback';
import { forms } from './forms';
import { health } from './health';
import { history } from './history';
import { leaderboards } from './leaderboards';
import { music } from './music';
import { onboarding } from './onboarding';
import { settings } from './settings';
import { setup } from './setup';
import { sync } from './sync';
import { voice } from './voice';
import { workout } from './workout';
import { workoutDetail } from './workout-detail';

export const en = {
    account,
    achievements,
    common,
    device,
    feedback,
    forms,
    health,
    history,
    leaderboards,
    music,
    onboarding,
    settings,
    setup,
    sync,
    voice,
    workout,
    workoutDetail,
} as const;
