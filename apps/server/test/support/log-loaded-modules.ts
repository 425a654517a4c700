import fs from 'node:fs';
import { registerHooks } from 'node:module';

// Preloaded with `node --import`. Appends the URL of each module that the process loads to MODULE_LOG_PATH.
const logDescriptor = fs.openSync(process.env.MODULE_LOG_PATH, 'a');

registerHooks({
  resolve(specifier, context, resolveNext) {
    const resolution = resolveNext(specifier, context);
    fs.writeSync(logDescriptor, `${resolution.url}\n`);
    return resolution;
  },
});
