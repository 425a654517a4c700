import { defineMessages } from '@fuel-fleet/domain/messages';

export const PAGE_MESSAGES = defineMessages({
  en: {
    failure: { title: 'Something went wrong', explanation: 'Go back and try again in a moment.' },
    tooManyAttempts: { title: 'Too many attempts', explanation: 'Wait a few minutes, then try again.' },
  },
  fr: {
    failure: { title: 'Une erreur est survenue', explanation: 'Revenez en arrière et réessayez dans un instant.' },
    tooManyAttempts: { title: 'Trop de tentatives', explanation: 'Attendez quelques minutes, puis réessayez.' },
  },
});
