export const moderation = {
  reason: { scam: 'Scam', spam: 'Spam', offensive: 'Offensive', other: 'Something else' },
  report: {
    post: {
      title: 'Report this post',
      description: 'The poster will not know who reported it.',
      block: 'Block this poster',
    },
    answer: {
      title: 'Report this answer',
      description: 'Its author will not know who reported it.',
      block: 'Block this person',
    },
    assistantReply: {
      title: 'Report this reply',
      description: 'A moderator will see this reply and your message before it.',
    },
    reasonLabel: 'Reason',
    send: 'Send report',
    done: 'Report sent. Thank you.',
  },
  block: {
    title: 'Block {{name}}?',
    hidesContent: 'You won’t see their posts or answers.',
    isPrivate: 'They won’t be told.',
    isReversible: 'You can unblock them in the Me tab.',
    confirm: 'Block',
    confirmWithReport: 'Report and block',
    done: '{{name}} is blocked',
  },
  blockedUsers: {
    since: 'Since {{date}}',
    unblock: 'Unblock',
    unblockName: 'Unblock {{name}}',
    unblocked: '{{name}} is unblocked',
    emptyTitle: 'You haven’t blocked anyone',
    emptyDescription: 'To stop seeing someone, tap ··· on their post or answer.',
    guestTitle: 'Sign in to see who you’ve blocked',
  },
  tip: {
    job: 'A real employer never charges you a fee.',
    rental: 'See the room before you pay a deposit.',
    item: 'Meet in public and check it before you pay.',
    help: 'Keep your codes and bank details private.',
    request: 'Meet in person before you agree to anything.',
  },
  warning: {
    pay_before_viewing: {
      title: 'Don’t pay before you see it',
      advice: 'This post may ask for money up front, as scams often do. Go in person first.',
    },
    job_fee: {
      title: 'Never pay to get a job',
      advice: 'This post mentions a fee or deposit. A real employer doesn’t charge you.',
    },
    currency_exchange: {
      title: 'Private currency exchange is risky',
      advice:
        'You can lose the money and have your account frozen. Use a bank or licensed service.',
    },
    paid_tasks: {
      title: 'Paid orders and likes are a scam',
      advice: 'Small rewards come first. Then you’re asked for your own money, and it’s gone.',
    },
    gift_cards: {
      title: 'Don’t pay with gift cards or crypto',
      advice: 'Scammers ask for them because you can’t get the money back.',
    },
    money_mule: {
      title: 'Don’t move money or parcels for others',
      advice: 'Lending your account or address can make you part of a crime.',
    },
  },
  openSafetyTips: 'How to spot a scam',
};
