import { render } from '@testing-library/react-native';
import { ServicesContext } from '@/hooks/use-services';
import { VirtualPhone } from '../../dev/stand-ins/virtual-phone';

/** Renders `element` over the real services, on a virtual phone with the given ports. */
export async function renderWithServices(element, portOverrides = {}) {
    const services = await new VirtualPhone(portOverrides).launchApp();
    render(<ServicesContext value={services}>{element}</ServicesContext>);
    return services;
}
