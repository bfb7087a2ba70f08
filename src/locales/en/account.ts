export const account = {
  title: 'Account',
  signedIn: 'Signed in',
  moderator: 'Moderator',
  suspended:
    'A moderator has suspended this account. You can see waits and plan trips, but not send reports or suggestions.',
  guest: {
    title: 'You are a guest',
    message: 'Sign in to report waits and save your vehicles and trips.',
  },
  signIn: {
    title: 'Help the next driver',
    reportWaits: 'Report the wait at a pump in three taps.',
    saveTrips: 'Keep your vehicles and trips, even on a new phone.',
    privacy: 'Other drivers never see who you are.',
    hint: 'Free, with a code by SMS. No password.',
    pending: 'Signing in…',
    success: 'You are signed in.',
    failures: {
      cancelled: 'Sign-in was not finished. You are still a guest.',
      refused: 'We could not sign you in. You are still a guest.',
      timedOut: 'Sign-in is taking too long. Check your signal.',
      unreachable: 'Could not reach sign-in. Check your internet.',
    },
  },
  signOut: {
    action: 'Sign out',
    confirmTitle: 'Sign out of Vaaro?',
    confirmMessage: 'Your vehicles and trips stay in your account. Sign in again to see them.',
    confirm: 'Yes, sign out',
    success: 'You are signed out.',
  },
  deletion: {
    title: 'Delete account',
    warning: 'A deleted account cannot be brought back.',
    removed: 'What is deleted',
    kept: 'What stays',
    items: {
      identity: {
        title: 'Your identity',
        description: 'Phone number or e-mail, profile and passkeys',
      },
      savedData: { title: 'Vehicles and trips', description: 'Everything that you saved' },
      localData: { title: 'Data on this phone', description: 'Favourites and unsent reports' },
      contributions: {
        title: 'Reports and suggestions',
        description: 'With no link to you. Reports also lose your notes and location.',
      },
      suspension: {
        title: 'Your suspension',
        description: 'For 90 days, it passes to a new account with the same number or e-mail.',
      },
    },
    action: 'Delete my account',
    keep: 'Keep my account',
    confirmTitle: 'Delete your account for good?',
    pending: 'Deleting…',
    success: 'Your account has been deleted.',
  },
};
