export const profile = {
  guest: {
    title: 'Hello, neighbour',
    description: 'Sign in to post, answer and ask the assistant. It’s free.',
  },
  suspended: {
    title: 'Your account is suspended',
    description:
      'Your posts and answers are hidden, and you can’t add new ones. If this is a mistake, contact support.',
  },
  name: {
    edit: 'Change name',
    description: 'Neighbours see it on your posts and answers.',
    saved: 'Name changed',
  },
  contacts: {
    title: 'Contact details',
    description: 'We fill these in when you write a post. People see only the ones you publish.',
    guestTitle: 'Sign in to save your contact details',
    add: 'Add',
    count_one: '{{count}} saved',
    count_other: '{{count}} saved',
    saved: 'Contact details saved',
  },
  unsavedChanges: {
    title: 'Discard your changes?',
    description: 'What you typed here isn’t saved yet.',
    discard: 'Discard',
  },
  city: 'City',
  language: 'Language',
  appearance: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    description:
      'Your drafts, conversations and recent searches will be removed from this phone. Your posts stay online.',
    done: 'Signed out',
  },
  deletion: {
    label: 'Delete account',
    title: 'Delete your account?',
    description: 'This can’t be undone. You will lose:',
    content: 'Your posts, photos and answers',
    personalDetails: 'Your name and contact details',
    deviceData: 'Your drafts and conversations',
    appleNote:
      'If you signed in with Apple, you can also remove Qiaolin from your Apple Account in Settings.',
    confirm: 'Delete my account',
    done: 'Your account was deleted',
  },
};
