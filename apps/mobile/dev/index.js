import 'react-native-get-random-values';
import { TurboModuleRegistry } from 'react-native';
import appConfig from '../app.json';
import { createNativeServices } from '../src/adapters/native-services.ts';
import { registerApp } from '../src/register-app.tsx';

// Debug builds start here. The server of `npm run dev` runs on the computer from which Metro served this bundle.
const { scriptURL } = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
const serverHost = new URL(scriptURL).hostname || 'localhost';

registerApp(appConfig.name, createNativeServices(`http://${serverHost}:3000`));
