import 'react-native-get-random-values';
import appConfig from './app.json';
import { createNativeServices } from './src/adapters/native-services.ts';
import { registerApp } from './src/register-app.tsx';

registerApp(appConfig.name, createNativeServices(appConfig.apiUrl));
