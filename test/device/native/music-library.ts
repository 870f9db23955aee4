import { FakeNativeModule } from './registry';

/** Follows expo-media-library's Query.kt. */
class FakeQuery {
    assets = nativeMediaLibrary.assets;

    eq(field, value) {
        this.assets = this.assets.filter((asset) => asset[field] === value);
        return this;
    }

    async exeForMetadata() {
        return this.assets.map(({ id, filename, duration }) => ({ id, filename, duration }));
    }
}

class FakeAlbum {
    static async get(title) {
        const assets = nativeMediaLibrary.assets.filter(({ directory }) => directory === title);
        return assets.length > 0 ? { getAssets: async () => assets } : null;
    }
}

class FakeMediaLibraryModule extends FakeNativeModule {
    Query = FakeQuery;
    Album = FakeAlbum;
    Asset = class {};
    requestPermissionsAsync = jest.fn();

    reset() {
        Object.assign(this, { assets: [], status: 'granted' });
    }

    async getPermissionsAsync() {
        return { status: this.status };
    }
}

class FakeMusicLibraryModule extends FakeNativeModule {
    listSongs = jest.fn(async () => this.songs);

    reset() {
        Object.assign(this, { songs: [], status: 'granted' });
    }

    async getPermission() {
        return this.status;
    }
}

export const nativeMediaLibrary = new FakeMediaLibraryModule();
export const nativeMusicLibrary = new FakeMusicLibraryModule();
