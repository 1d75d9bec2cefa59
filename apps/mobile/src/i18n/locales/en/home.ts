export const home = {
  tabs: { index: 'Home', saved: 'Saved', 'my-posts': 'My posts', me: 'Me' },
  tabWithUnread_one: '{{tab}}, {{count}} new answer',
  tabWithUnread_other: '{{tab}}, {{count}} new answers',
  changeCity: '{{city}}, change city',
  askAssistant: 'Ask assistant',
  askAssistantExample: '“Find a room under 1,000”',
  speakToAssistant: 'Speak to the assistant',
  translate: 'Translate',
  newestPosts: 'New in {{city}}',
  emptyCity: 'No posts in {{city}} yet — be the first',
  newPost: {
    title: 'What do you want to post?',
    assistant: 'Say it, and we’ll write it',
    assistantExample: '“Room for rent, 900 a month”',
    label: { job: 'A job', rental: 'A rental', item: 'An item', help: 'A question' },
    description: {
      job: 'Restaurant, warehouse, nanny',
      rental: 'Whole, shared or short stay',
      item: 'Hand it over in person',
      help: 'Ask, or share what you know',
    },
  },
};
