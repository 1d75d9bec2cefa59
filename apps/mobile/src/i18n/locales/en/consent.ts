export const consent = {
  title: 'Before you use AI',
  description: 'These features send the following to AI models, through Qiaolin’s server.',
  translation: {
    title: 'Translation',
    description: 'The text and recordings that you translate.',
  },
  dictation: {
    title: 'Voice input',
    description: 'What you say after tapping the microphone.',
  },
  assistant: {
    title: 'Assistant',
    description: 'Your message, the recent chat, your city and the titles of your own posts.',
  },
  retention:
    'Qiaolin’s server keeps none of your messages or recordings. You can turn this off at any time in the Me tab.',
  accept: 'Agree and continue',
  decline: 'Not now',
  setting: {
    label: 'Allow AI processing',
    description: 'Translation, voice input and assistant',
  },
};
