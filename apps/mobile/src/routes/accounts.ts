import type { MagicLinkPurpose, SignUpInput } from '@fuel-fleet/domain/auth';

type SignUpDetails = Pick<
  SignUpInput,
  'fullName' | 'organisationName' | 'province' | 'inviteCode' | 'privacyNoticeVersion'
>;

export type AccountRoutes = {
  Welcome: undefined;
  FleetSignUp: undefined;
  InviteSignUp: { code?: string } | undefined;
  SignedInInvite: { code: string };
  SignIn: undefined;
  RequestCode: { email: string; purpose: MagicLinkPurpose };
  /** Signs up with `signUpDetails`, and signs in without them. */
  EmailCode: { email: string; signUpDetails?: SignUpDetails };
  ResetPassword: { email: string };
  /** The link's query, not yet validated. */
  MagicLink: { token?: string; purpose?: string } | undefined;
  Reauthenticate: undefined;
  Settings: undefined;
  ProfileSettings: undefined;
  ZoneSettings: undefined;
};
