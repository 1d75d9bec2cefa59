import * as en from '@/i18n/locales/en';
import * as es from '@/i18n/locales/es';
import * as zh from '@/i18n/locales/zh';

function listMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`)
  );
}

function listPlaceholders(messages) {
  return listMessages(messages).flatMap(([key, message]) =>
    (message.match(/{{\w+}}/g) ?? []).map(
      (placeholder) => `${key.replace(/_(one|other)$/, '')} ${placeholder}`
    )
  );
}

test.each(Object.entries({ es, zh }))(
  '%s uses only the placeholders that English has',
  (_, messages) => {
    const englishPlaceholders = new Set(listPlaceholders(en));

    expect(listPlaceholders(messages).filter((entry) => !englishPlaceholders.has(entry))).toEqual(
      []
    );
  }
);
