export type MemberRoutes = {
  /** Straight after sign-in. */
  PermissionSetup: undefined;
  MemberHome: undefined;
  /** The same steps again, opened from Member status. */
  PermissionReview: undefined;
};
