export const onboarding = {
  appName: '侨邻 Qiaolin',
  tagline: 'Jobs, rentals, second-hand\nGood neighbours, far from home',
  language: 'Language',
  location: {
    title: 'See what’s near you',
    description: 'Your location tells us which city’s jobs, rooms and neighbours to show.',
    privacy: 'Your location never leaves this phone.',
    chooseCity: 'Choose a city myself',
  },
  proposal: {
    title: 'Are you in {{city}}?',
    description:
      'You’ll see posts from {{city}} and the towns around it. You can change city at any time.',
    confirm: 'Yes, show {{city}}',
    chooseAnother: 'Choose another city',
  },
};
