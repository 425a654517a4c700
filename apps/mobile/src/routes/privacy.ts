export type PrivacyRoutes = {
  Privacy: undefined;
  PrivacyNotice: undefined;
  ChangePassword: undefined;
  Devices: undefined;
  DeleteAccount: undefined;
  DeleteOrganisation: undefined;
};
