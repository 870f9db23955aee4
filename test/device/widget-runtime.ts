import path from 'node:path';
import { runInNewContext } from 'node:vm';

const STUB_DIRECTORY = path.join(require.resolve('expo-widgets/package.json'), '../bundle');
/** The replacements that expo-widgets makes when it bundles the widget extension's runtime. */
const STUB_FILES = {
    expo: 'expo-stub',
    'expo-modules-core': 'expo-modules-core-stub',
    react: 'react-stub',
    'react/jsx-runtime': 'jsx-runtime-stub',
    'react/jsx-dev-runtime': 'jsx-runtime-stub',
    'react-native': 'react-native-stub',
};
const EMPTY_MODULES = [
    'react-native/Libraries/Components/TextInput/TextInputState',
    'react-native-reanimated',
    'react-native-worklets',
];
const GLOBAL_MODULES = ['@expo/ui/swift-ui', '@expo/ui/swift-ui/modifiers', 'react/jsx-runtime'];

/**
 * Returns a function that evaluates a compiled layout with only the extension's globals in scope.
 * It replaces React and React Native for any module that is loaded afterwards.
 */
export function loadWidgetRuntime() {
    jest.resetModules();
    for (const [name, stubFile] of Object.entries(STUB_FILES)) {
        jest.doMock(name, () => jest.requireActual(path.join(STUB_DIRECTORY, stubFile)));
    }
    for (const name of EMPTY_MODULES) jest.doMock(name, () => ({}));
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const globals = Object.assign({}, ...GLOBAL_MODULES.map((name) => require(name)));

    return (layout, props, environment) => {
        const render = runInNewContext(`(${layout})`, globals);
        return JSON.parse(JSON.stringify(render(props, environment)));
    };
}

/** Returns the props of every node of `type` under `node`, in layout order. */
export function findViewProps(node, type) {
    if (!node?.props) return [];
    const children = [node.props.children].flat().flatMap((child) => findViewProps(child, type));
    return node.type === type ? [node.props, ...children] : children;
}
