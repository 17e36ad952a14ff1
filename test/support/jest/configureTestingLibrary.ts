import { configure } from '@testing-library/react-native';

// The first call of an emulated function starts a Node process, which is slow on a busy machine.
configure({ asyncUtilTimeout: 30_000 });
