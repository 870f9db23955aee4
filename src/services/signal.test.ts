import { VirtualPhone } from '../../dev/stand-ins/virtual-phone';

let phone;
const getAccuracyM = () => phone.services.stores.signal.getState().accuracyM;

function deliverFix(accuracyM, ageMs = 0) {
    const t = phone.clock.getTimeMs() - ageMs;
    phone.location.deliverFixes([
        { t, lat: 51, lng: 1, accuracyM, speedMps: null, altitudeM: null },
    ]);
}

beforeEach(async () => {
    phone = new VirtualPhone();
    (await phone.launchApp()).signal.setSetupVisible(true);
});

test.each([
    ['Setup is left', () => phone.services.signal.setSetupVisible(false)],
    ['the phone is locked', () => phone.setLocked(true)],
])('positioning and the wake lock stop when %s', (_name, hideSetup) => {
    expect([phone.location.isReceiverOn, phone.isKeptAwake]).toEqual([true, true]);
    hideSetup();
    expect([phone.location.isReceiverOn, phone.isKeptAwake]).toEqual([false, false]);
});

test('the screen stays awake only until the accuracy is 30 m', () => {
    deliverFix(31);
    expect(phone.isKeptAwake).toBe(true);
    deliverFix(30);
    expect(phone.isKeptAwake).toBe(false);
});

test('a cached fix is not a signal', () => {
    deliverFix(5, 600_000);
    expect(getAccuracyM()).toBeNull();
});

test('the signal expires after 20 s without a fix', async () => {
    deliverFix(5);
    await phone.advanceSeconds(20);
    expect(getAccuracyM()).toBeNull();
});

test('a fix can be the first point for 5 s', async () => {
    deliverFix(5);
    await phone.advanceSeconds(5);
    expect(phone.services.signal.getFreshFix()).toMatchObject({ accuracyM: 5 });
    await phone.advanceSeconds(1);
    expect(phone.services.signal.getFreshFix()).toBeNull();
});

test('the location switch is noticed without the app leaving the foreground', async () => {
    phone.permissions.state.isLocationServiceOn = false;
    await phone.advanceSeconds(2);
    expect(phone.location.isReceiverOn).toBe(false);
    phone.permissions.state.isLocationServiceOn = true;
    await phone.advanceSeconds(2);
    expect(phone.location.isReceiverOn).toBe(true);
});
