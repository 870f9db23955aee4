export function expectBackendError(promise, code) {
    return expect(promise).rejects.toMatchObject({ name: 'BackendError', code });
}
