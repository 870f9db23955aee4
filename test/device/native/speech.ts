import { FakeNativeModule } from './registry';

class FakeSpeechModule extends FakeNativeModule {
    reset() {
        Object.assign(this, { voices: [], utterances: [] });
    }

    async getVoices() {
        return this.voices;
    }

    async speak(id, text, options) {
        this.utterances.push({ id, text, ...options });
    }

    async stop() {}

    /** `outcome` is `Done`, `Stopped` or `Error`. */
    endUtterance(index, outcome) {
        this.emit(`Exponent.speaking${outcome}`, { id: this.utterances[index].id });
    }
}

export const nativeSpeech = new FakeSpeechModule();
