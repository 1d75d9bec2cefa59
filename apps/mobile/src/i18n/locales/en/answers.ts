export const answers = {
  placeholder: 'Write your answer',
  replyPlaceholder: 'Write a reply',
  tooLong: 'Too long to send',
  sent: 'Answer sent',
  closed: 'This question takes no more answers.',
  asker: 'Asker',
  translate: 'Translate',
  report: 'Report or block {{name}}',
  empty: {
    title: 'No answers yet',
    neighbour: 'Know something that helps? Be the first to answer.',
    asker: 'When a neighbour answers, a badge appears on My posts.',
    closed: 'No answers',
  },
  delete: {
    action: 'Delete your answer',
    title: 'Delete your answer?',
    description: 'It will disappear from the thread for everyone. You can’t undo this.',
    done: 'Answer deleted',
  },
};
