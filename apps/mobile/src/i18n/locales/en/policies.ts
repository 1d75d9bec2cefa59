export const policies = {
  agreement:
    'By continuing you accept the <rules>Community rules</rules> and the <privacy>Privacy notice</privacy>.',
  blockedUsers: 'Blocked people',
  support: {
    contact: 'Contact support',
    subject: 'Qiaolin support',
    copied: 'Address copied. Write to {{address}}.',
  },
};
