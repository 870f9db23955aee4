import type { SpeechSynthesizer } from '@/ports/audio';
import { Emitter } from '@/utils/emitter';

const CHARACTERS_PER_SECOND = 15;

export class FakeSpeech implements SpeechSynthesizer {
    /** Real engines sometimes never report that they are done. */
    reportsDone = true;
    overlapCount = 0;
    readonly utterances = new Emitter<{ text: string; voice: string }>();
    private current: { remainingS: number; onDone: () => void } | null = null;

    speak(text: string, voice: string, onDone: () => void): void {
        if (this.current) this.overlapCount += 1;
        this.current = { remainingS: text.length / CHARACTERS_PER_SECOND, onDone };
        this.utterances.emit({ text, voice });
    }

    stop(): void {
        this.current = null;
    }

    advanceOneSecond(): void {
        const { current } = this;
        if (!current) return;
        current.remainingS -= 1;
        if (current.remainingS > -1) return;
        this.current = null;
        if (this.reportsDone) current.onDone();
    }
}
