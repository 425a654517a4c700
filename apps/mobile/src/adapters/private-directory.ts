import { DocumentDirectoryPath, LibraryDirectoryPath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

/** Holds the databases and photos. `AppDelegate.swift` and Android's data extraction rules keep it out of backups. */
export const PRIVATE_DIRECTORY = `${Platform.OS === 'ios' ? LibraryDirectoryPath : DocumentDirectoryPath}/FuelFleet`;
