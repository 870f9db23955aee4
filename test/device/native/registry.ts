/** Native modules by name. A null entry is a module that the build does not link. */
export const nativeModules = new Map();

export class FakeNativeModule extends globalThis.expo.NativeModule {
    /** Expo's runtime sets this on every module, and its legacy event emitter looks for it. */
    __expo_module_name__ = this.constructor.name;
}
