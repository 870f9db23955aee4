/** Native modules whose adapters make a single call, so a spy is enough. */
export const nativeSystem = {
    ExpoDocumentPicker: { getDocumentAsync: jest.fn() },
    ExpoKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    ExpoNetwork: { getNetworkStateAsync: jest.fn() },
    ExpoSecureStore: {
        AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
        setValueWithKeyAsync: jest.fn(),
    },
    ExpoSharing: { shareAsync: jest.fn() },
    ExpoWebBrowser: { openAuthSessionAsync: jest.fn() },
};
