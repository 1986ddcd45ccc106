import { NativeModules } from 'react-native';

/**
 * Loads react-native-fs's own JavaScript on a mock of its native module, so
 * tests see the arguments that Java and Objective-C receive.
 */
export const loadFileSystem = () => {
  NativeModules.RNFSManager = {
    RNFSDocumentDirectoryPath: '/documents',
    RNFSTemporaryDirectoryPath: '/private/temporary/',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    appendFile: jest.fn(async () => {}),
    exists: jest.fn(),
    getFSInfo: jest.fn(),
    mkdir: jest.fn(async () => {}),
    read: jest.fn(),
    readDir: jest.fn(),
    readFile: jest.fn(),
    stat: jest.fn(),
    unlink: jest.fn(async () => {}),
  };
  return jest.requireActual('react-native-fs');
};
