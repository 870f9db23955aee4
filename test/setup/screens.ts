import 'react-native-gesture-handler/jestSetup';
import 'react-native-unistyles/mocks';
import '@/theme/unistyles';

jest.mock('react-native-keyboard-controller', () =>
    jest.requireActual('react-native-keyboard-controller/jest'),
);
