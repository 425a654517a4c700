export const PAGE_MESSAGES = {
  failure: { title: 'Something went wrong', explanation: 'Go back and try again in a moment.' },
  tooManyAttempts: { title: 'Too many attempts', explanation: 'Wait a few minutes, then try again.' },
};
