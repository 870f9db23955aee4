import type { ServiceContext } from './context';

export class ToastService {
    constructor(private readonly context: ServiceContext) {}

    showToast(message: string): void {
        this.context.stores.toast.setState({ message });
    }

    dismissToast(): void {
        this.context.stores.toast.setState({ message: null });
    }
}
