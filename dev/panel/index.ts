import GUI from 'lil-gui';
import type { DevContext } from './context';
import { addHistoryControls } from './history-controls';
import './panel.css';
import { addPermissionControls, addPhoneControls } from './phone-controls';
import { mountPhoneOverlay } from './phone-overlay';
import { addRunnerControls } from './runner-controls';
import { addServerControls } from './server-controls';

export function mountDevPanel(context: DevContext): void {
    const panel = new GUI({ title: 'Dev', width: 300 });
    if (!window.matchMedia('(min-width: 760px)').matches) panel.close();
    addRunnerControls(panel, context);
    addPhoneControls(panel, context);
    addServerControls(panel, context);
    addPermissionControls(panel, context);
    addHistoryControls(panel, context);
    mountPhoneOverlay(context.phone);
}
