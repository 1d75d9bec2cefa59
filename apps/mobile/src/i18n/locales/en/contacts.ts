export const contacts = {
  method: { phone: 'Phone', whatsapp: 'WhatsApp', wechat: 'WeChat', email: 'E-mail' },
  placeholder: { number: 'Number', wechat: 'WeChat ID', email: 'name@example.com' },
  countryCode: 'Country code',
  searchCountries: 'Country, region or code',
  otherCountryHint: 'Not listed? Start the number with + and its code.',
  parsedNumber: 'People will see {{number}}',
  sameNumber: 'Same number',
  phoneErrors: {
    notANumber: 'Enter one number, in digits only.',
    tooShort: 'This number is too short. Include the area code.',
    tooLong: 'This number is too long. Check it and the country code.',
    invalid: 'This number doesn’t look right. Check it and the country code.',
  },
  wechatInvalid: 'Enter your WeChat ID, not your nickname: 5 to 32 letters, digits, - or _.',
  emailInvalid: 'Enter an address like name@example.com.',
};
