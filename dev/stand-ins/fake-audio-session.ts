import type { AudioInterruption, AudioSession } from '@/ports/audio';
import { Emitter } from '@/utils/emitter';

export class FakeAudioSession implements AudioSession {
    isOpen = false;
    private hasHeadphones = true;
    readonly heartbeats = new Emitter();
    readonly interruptions = new Emitter<AudioInterruption>();
    readonly onHeartbeat = this.heartbeats.subscribe;
    readonly onInterruption = this.interruptions.subscribe;

    async open(): Promise<void> {
        this.isOpen = true;
        if (this.hasHeadphones) this.interruptions.emit('headphonesConnected');
    }

    async close(): Promise<void> {
        this.isOpen = false;
    }

    emitHeartbeat(): void {
        if (this.isOpen) this.heartbeats.emit();
    }

    emitInterruption(interruption: AudioInterruption): void {
        if (interruption.startsWith('headphones'))
            this.hasHeadphones = interruption === 'headphonesConnected';
        if (this.isOpen) this.interruptions.emit(interruption);
    }
}
