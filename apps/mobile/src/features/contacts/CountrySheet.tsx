import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioGroup } from '@/components/RadioGroup';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { cities } from '@/features/cities/cities';
import { getCountryName } from '@/features/cities/countries';
import { getLanguage } from '@/i18n';

import { getCallingCode } from './phoneNumbers';

/** Many users keep a number from one of these, so they precede the countries with a city. */
const PINNED_COUNTRY_CODES = ['CN', 'HK', 'MO', 'TW'];

interface CountrySheetProps {
  value: string;
  onChange: (countryCode: string) => void;
  onClose: () => void;
}

function listCountryCodes(selectedCode: string): string[] {
  const { compare } = new Intl.Collator(getLanguage());
  const cityCountryCodes = [...new Set(cities.map((city) => city.countryCode))].sort(
    (first, second) => compare(getCountryName(first), getCountryName(second))
  );
  return [...new Set([selectedCode, ...PINNED_COUNTRY_CODES, ...cityCountryCodes])];
}

export function CountrySheet({ value, onChange, onClose }: CountrySheetProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [countryCodes] = useState(() => listCountryCodes(value));
  const options = countryCodes
    .map((code) => ({ value: code, label: `${getCountryName(code)} ${getCallingCode(code)}` }))
    .filter(({ label }) => label.toLowerCase().includes(query.toLowerCase()));

  function selectCountry(countryCode: string): void {
    onChange(countryCode);
    onClose();
  }

  return (
    <Sheet title={t('contacts.countryCode')} onClose={onClose}>
      <SearchField
        placeholder={t('contacts.searchCountries')}
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      {options.length > 0 && (
        <RadioGroup
          label={t('contacts.countryCode')}
          options={options}
          value={value}
          onChange={selectCountry}
        />
      )}
      <Text variant="label" weight="regular" color="textSecondary">
        {t('contacts.otherCountryHint')}
      </Text>
    </Sheet>
  );
}
