import * as en from '@/i18n/locales/en';
import * as es from '@/i18n/locales/es';
import * as zh from '@/i18n/locales/zh';

function listMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`)
  );
}

function getPlaceholdersByKey(messages) {
  const entries = listMessages(messages).filter(([key]) => !key.endsWith('_one'));
  return Object.fromEntries(
    entries.map(([key, message]) => [key, new Set(message.match(/{{\w+}}/g))])
  );
}

test.each(Object.entries({ es, zh }))(
  '%s has the keys and placeholders of English',
  (_, messages) => {
    expect(getPlaceholdersByKey(messages)).toEqual(getPlaceholdersByKey(en));
  }
);
