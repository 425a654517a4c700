// Gradle and Xcode run this before they bundle a release, with the path of app.json as the argument.
import fs from 'node:fs';
import { appVersionSchema } from '@fuel-fleet/domain/app-version';
import { z } from 'zod';

/** The names that RFC 2606 reserves for examples and tests. */
const PLACEHOLDER_HOST_PATTERN = /(^|\.)(example(\.(com|net|org))?|invalid|localhost|test)$/;

/** Verified links need HTTPS on the default port, and request paths are appended to the value as it is. */
function isProductionOrigin(apiUrl: string): boolean {
  const hostname = URL.parse(apiUrl)?.hostname;
  return hostname !== undefined && apiUrl === `https://${hostname}` && !PLACEHOLDER_HOST_PATTERN.test(hostname);
}

const releaseSettingsSchema = z.object({
  apiUrl: z.string().refine(isProductionOrigin, 'Expected https://<production host>, with no port or path'),
  version: appVersionSchema,
  buildNumber: z.int().positive(),
});

const appConfigPath = z.string().parse(process.argv[2]);
const { error } = releaseSettingsSchema.safeParse(JSON.parse(fs.readFileSync(appConfigPath, 'utf8')));
if (error !== undefined) {
  // Xcode lists the lines that start with "error:".
  for (const { path, message } of error.issues) {
    console.error(`error: ${path.join('.')} in ${appConfigPath} is not valid for a release. ${message}.`);
  }
  process.exitCode = 1;
}
