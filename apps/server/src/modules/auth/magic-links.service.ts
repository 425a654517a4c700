import { EMAIL_CODE_VALIDITY_MINUTES, type LinkSignInInput, type MagicLinkRequest } from '@fuel-fleet/domain/auth';
import { addMilliseconds, MINUTE_MS } from '@fuel-fleet/domain/calendar';
import type { Language } from '@fuel-fleet/domain/language';
import type { SystemScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError, HttpError, UnprocessableError } from '../../http/errors.ts';
import type { Email } from '../../services/mailer.ts';
import { findActiveCredentials } from './auth.repository.ts';
import { buildMagicLinkEmail, buildSignUpEmail } from './magic-link-email.ts';
import {
  deleteMagicLinks,
  findMagicLink,
  insertMagicLink,
  listNewestMagicLinks,
  type MagicLink,
} from './magic-links.repository.ts';
import { countEmailRequest, limitFailures } from './rate-limits.service.ts';
import { generateEmailCode, generateSecretToken, hashGuessableValue, hashSecretToken } from './tokens.ts';

/** A delayed e-mail still works after one resend. Each further valid code would make a guess likelier. */
const VALID_CODE_COUNT = 2;

function hashEmailCode({ settings }: Dependencies, email: string, code: string): string {
  return hashGuessableValue(`emailCode:${email}:${code}`, settings.jwtSecret);
}

async function deliverEmail({ mailer, logger }: Dependencies, email: Email): Promise<void> {
  try {
    await mailer.sendEmail(email);
  } catch (error) {
    logger.error({ err: error }, 'Could not send a magic link');
    throw new HttpError(424, 'MAGIC_LINK_NOT_SENT', 'The mail server refused the message or timed out');
  }
}

/** Every address gets an e-mail, so neither the response nor its timing reveals which have accounts. */
export async function sendMagicLink(
  dependencies: Dependencies,
  { email, purpose }: MagicLinkRequest,
  ipAddress: string,
  language: Language,
): Promise<void> {
  const { database, clock, settings } = dependencies;
  await countEmailRequest(dependencies, email, ipAddress);

  const code = generateEmailCode();
  const token = generateSecretToken();
  const credentials = await database.runSystemTransaction(async (scope) => {
    await insertMagicLink(scope, {
      email,
      codeHash: hashEmailCode(dependencies, email, code),
      tokenHash: hashSecretToken(token),
      expiresAt: addMilliseconds(clock.getNow(), EMAIL_CODE_VALIDITY_MINUTES * MINUTE_MS),
    });
    return findActiveCredentials(scope, email);
  });

  // A deactivated member has no credentials, and can still confirm the deletion of their account.
  const message =
    credentials !== undefined || purpose === 'confirmation'
      ? buildMagicLinkEmail(language, { email, purpose }, code, token, settings.publicUrl)
      : buildSignUpEmail(language, email, code);
  await deliverEmail(dependencies, message);
}

export function findUsableMagicLink({ database, clock }: Dependencies, token: string): Promise<MagicLink | undefined> {
  return database.runSystemQuery((scope) => findMagicLink(scope, hashSecretToken(token), clock.getNow()));
}

/** Has no rate limit: a token cannot be guessed, and it must work while someone else's guesses block the code. */
export async function verifyLinkToken(
  dependencies: Dependencies,
  { linkToken, expectedEmail }: LinkSignInInput,
): Promise<MagicLink> {
  const magicLink = await findUsableMagicLink(dependencies, linkToken);
  if (magicLink === undefined) {
    throw new UnprocessableError('MAGIC_LINK_INVALID', 'linkToken is unknown, used or expired');
  }
  if (expectedEmail !== undefined && expectedEmail !== magicLink.email) {
    throw new ConflictError('MAGIC_LINK_WRONG_ACCOUNT', 'linkToken was not sent to expectedEmail');
  }
  return magicLink;
}

export function verifyEmailCode(dependencies: Dependencies, email: string, emailCode: string): Promise<MagicLink> {
  const { database, clock } = dependencies;
  const codeHash = hashEmailCode(dependencies, email, emailCode);
  const subjects = { codeFailuresByEmail: { email }, dailyCodeFailuresByEmail: { email } };
  return limitFailures(dependencies, subjects, async () => {
    const candidates = await database.runSystemQuery((scope) =>
      listNewestMagicLinks(scope, email, clock.getNow(), VALID_CODE_COUNT),
    );
    const magicLink = candidates.find((candidate) => candidate.codeHash === codeHash);
    if (magicLink === undefined) {
      throw new UnprocessableError('EMAIL_CODE_INVALID', 'emailCode is wrong, used or expired', {
        emailCode: 'EMAIL_CODE_INVALID',
      });
    }
    return magicLink;
  });
}

/**
 * Invalidates every link and code of the verified address. Call it in the transaction that `magicLink` authorises,
 * before any other lock, so that a failure leaves it usable.
 */
export async function consumeMagicLink(scope: SystemScope, magicLink: MagicLink): Promise<void> {
  const deletedIds = await deleteMagicLinks(scope, magicLink.email);
  if (!deletedIds.includes(magicLink.id)) {
    throw new UnprocessableError('MAGIC_LINK_INVALID', `A concurrent request used magic link id=${magicLink.id}`);
  }
}
