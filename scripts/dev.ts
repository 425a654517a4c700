import { createServer } from 'vite';
import { runDevServer } from '../apps/server/dev/main.ts';
import { DEMO_MECHANIC_NAME } from '../apps/server/dev/seed/demo-conversations.ts';
import {
  buildDemoEmail,
  DEMO_BROKER_NAME,
  DEMO_DRIVER_NAMES,
  DEMO_PASSWORD,
} from '../apps/server/dev/seed/demo-data.ts';
import { createPreviewConfig } from './preview-config.ts';

const server = await runDevServer();
const preview = await createServer(createPreviewConfig(server.url));
await preview.listen();

console.log(`
Preview   ${preview.resolvedUrls?.local[0]}
API       ${server.url}

Broker    ${buildDemoEmail(DEMO_BROKER_NAME)}
Driver    ${buildDemoEmail(DEMO_DRIVER_NAMES[0])}
Mechanic  ${buildDemoEmail(DEMO_MECHANIC_NAME)}
Password  ${DEMO_PASSWORD}
`);
