import type GUI from 'lil-gui';

export function addButton(group: GUI, label: string, onClick: () => void): void {
    group.add({ onClick }, 'onClick').name(label);
}
