import { getLocales } from 'expo-localization';
import {
  type CountryCode,
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { toE164 } from '@/contract/accounts/phone';
import { countryName } from '@/locales/countries';
import { useLanguage } from '@/utils/use-format';

import { Icon } from '../icon';
import { Text } from '../text';
import { size, space, themed } from '../theme';
import { Touchable } from '../touchable';
import { CountrySheet } from './country-sheet';
import { Field, type FieldProps } from './field';
import { Input, type InputProps } from './input';

function homeCountry(): CountryCode {
  return (
    getLocales()
      .map(({ regionCode }) => regionCode ?? '')
      .find((code) => isSupportedCountry(code)) ?? 'GB'
  );
}

function valueOf(typed: string, country: CountryCode): string {
  return toE164(typed, country) ?? typed;
}

/** Its value is E.164 once the number is whole. Until then it is the typed text, which the shape refuses. */
export function PhoneField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...input
}: FieldProps<Values, Output> &
  Pick<InputProps, 'autoFocus' | 'autoComplete' | 'onSubmitEditing'>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [entry, setEntry] = useState(() => ({ typed: '', country: homeCountry() }));
  const [choosing, setChoosing] = useState(false);
  const number = parsePhoneNumberFromString(value ?? '');
  const shown =
    valueOf(entry.typed, entry.country) === value
      ? entry.typed
      : (number?.formatInternational() ?? value ?? '');
  const international = /^\W*(\+|00)/.test(shown);
  const country = (international && number?.country) || entry.country;

  const enter = (typed: string, from: CountryCode): void => {
    setEntry({ typed, country: from });
    onChange(valueOf(typed, from));
  };
  const chooseCountry = (chosen: CountryCode): void => {
    enter(international && number ? number.nationalNumber : shown, chosen);
    setChoosing(false);
  };

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        inputMode="tel"
        autoComplete="tel"
        value={shown}
        onChangeText={(typed) => enter(typed, country)}
        onBlur={onBlur}
        invalid={fieldState.invalid}
        leading={
          <CountryButton country={country} withPrefix={!international} onPress={() => setChoosing(true)} />
        }
        {...input}
      />
      {choosing && (
        <CountrySheet chosen={country} onChoose={chooseCountry} onClose={() => setChoosing(false)} />
      )}
    </Field>
  );
}

interface CountryButtonProps {
  country: CountryCode;
  withPrefix: boolean;
  onPress: () => void;
}

function CountryButton({ country, withPrefix, onPress }: CountryButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = countryName(country, useLanguage());
  return (
    <Touchable aria-label={t('common.countryIs', { name })} onPress={onPress} style={styles.country}>
      <Text variant="lead" weight="medium">
        {withPrefix ? `${country} +${getCountryCallingCode(country)}` : country}
      </Text>
      <Icon name="chevron-down" size={14} />
    </Touchable>
  );
}

const useStyles = themed(({ color }) =>
  StyleSheet.create({
    country: {
      minHeight: size.target,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.xs,
      paddingRight: space.sm,
      marginRight: space.xs,
      borderRightWidth: 1,
      borderRightColor: color.line,
    },
  }),
);
