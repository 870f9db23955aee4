import { achievements } from './achievements';
import { common } from './common';
import { device } from './device';
import { music } from './music';
import { setup } from './setup';
import { voice } from './voice';
import { workout } from './workout';

export const en = {
    achievements,
    common,
    device,
    music,
    setup,
    voice,
    workout,
} as const;
