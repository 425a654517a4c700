import 'react-native-get-random-values';
import appConfig from '../app.json';
import { createNativeServices } from '../src/adapters/native-services.ts';
import { registerApp } from '../src/register-app.tsx';

// Debug builds start here, and talk to the server of `npm run dev`.
registerApp(appConfig.name, createNativeServices('http://localhost:3000'));
