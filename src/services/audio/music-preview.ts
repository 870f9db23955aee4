import type { Unsubscribe } from '@/utils/emitter';
import { roundTo } from '@/utils/math';
import type { ServiceContext } from '../context';
import type { PlaylistService } from '../playlist';
import type { MusicService } from './music';

const STEP_MS = 800;
/** How far the rate is towards the minimum at each step: full tempo, slowing, slow, recovering. */
const SLOWDOWN_STEPS = [0, 0, 0, 0, 0.4, 0.8, 1, 1, 1, 1, 0.6, 0.2, 0, 0, 0];
/** The preview must be audible even if the user's own minimum is barely below 1. */
const MAX_PREVIEW_MIN_RATE = 0.9;

/** "Hear it": a few seconds of the user's music, slowing and recovering. */
export class MusicPreviewService {
    private stopTimer: Unsubscribe | null = null;

    constructor(
        private readonly context: ServiceContext,
        private readonly music: MusicService,
        private readonly playlist: PlaylistService,
    ) {
        // Its timer would stop on a locked phone and leave the music playing.
        context.ports.lifecycle.onForegroundChange(() => this.stopPreview());
    }

    startPreview(): void {
        const { ports, diagnostics } = this.context;
        this.stopPreview();
        let stepIndex = 0;
        const stopTimer = ports.clock.startInterval(() => this.playStep((stepIndex += 1)), STEP_MS);
        this.stopTimer = stopTimer;
        this.playStep(stepIndex);

        diagnostics.runIsolated('music.preview', async () => {
            await ports.audioSession.open();
            const tracks = (await this.playlist.createQueue()).filter(
                (track) => !track.isProtected,
            );
            if (this.stopTimer === stopTimer)
                this.music.playQueue([...tracks, ...this.playlist.listBeats()]);
        });
    }

    stopPreview(): void {
        if (!this.stopTimer) return;
        const { ports, stores, diagnostics } = this.context;
        this.stopTimer();
        this.stopTimer = null;
        stores.music.setState({ previewRate: null });
        diagnostics.runIsolated('music.stop', () => this.music.stop());
        diagnostics.runIsolated('audioSession.close', () => ports.audioSession.close());
    }

    private playStep(stepIndex: number): void {
        const slowdown = SLOWDOWN_STEPS[stepIndex];
        if (slowdown === undefined) return this.stopPreview();
        const minRate = Math.min(
            MAX_PREVIEW_MIN_RATE,
            this.context.stores.profile.getState().minRate,
        );
        const previewRate = roundTo(1 - slowdown * (1 - minRate), 2);
        this.context.stores.music.setState({ previewRate });
        this.music.setRate(previewRate);
    }
}
