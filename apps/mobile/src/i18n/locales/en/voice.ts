export const voice = {
  dictate: 'Voice input',
  recording: 'Recording',
  finish: 'Finish recording',
  discard: 'Discard recording',
  transcribing: 'Writing it down…',
  transcriptionFailed: 'Couldn’t write this down.',
  slow: 'Still working…',
  recordingFailed: 'The microphone didn’t start. End any call that is using it and try again.',
  playbackFailed: 'This phone couldn’t read that aloud. Try again.',
  voiceMissing: 'This phone has no voice for that language. Add one in its speech settings.',
  denied: {
    title: 'Microphone is off',
    description: 'Allow it in Settings to use your voice.',
  },
};
