import { createMMKV } from 'react-native-mmkv';
import { createStorage } from './storage';

// Under Jest, MMKV keeps its data in memory and does not call Nitro.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
    createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

test('asks MMKV to recover a damaged file', () => {
    createStorage().openStore('live');
    expect(createMMKV).toHaveBeenCalledWith({ id: 'live', recoveryStrategy: 'recover-on-error' });
});

test('maps a store into memory once', () => {
    const storage = createStorage();
    storage.openStore('live');
    storage.openStore('live');
    expect(createMMKV).toHaveBeenCalledTimes(1);
});

test('reads back what it wrote', () => {
    const store = createStorage().openStore('live');
    store.setString('goal', '5 km');
    expect(store.getString('goal')).toBe('5 km');
});

test('does not list a removed key', () => {
    const store = createStorage().openStore('live');
    store.setString('first', '1');
    store.setString('second', '2');
    store.removeKey('first');
    expect(store.listKeys()).toEqual(['second']);
});
