import GUI from 'lil-gui';
import type { DevContext } from './context';
import './panel.css';
import { addPermissionControls, addPhoneControls } from './phone-controls';
import { mountPhoneOverlay } from './phone-overlay';
import { addRunnerControls } from './runner-controls';

export function mountDevPanel(context: DevContext): void {
    const panel = new GUI({ title: 'Dev', width: 300 });
    if (!window.matchMedia('(min-width: 760px)').matches) panel.close();
    addRunnerControls(panel, context);
    addPhoneControls(panel, context);
    addPermissionControls(panel, context);
    mountPhoneOverlay(context.phone);
}
