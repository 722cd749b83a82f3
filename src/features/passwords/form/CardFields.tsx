import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  detectCardBrand,
  hasValidLuhnChecksum,
  isCardNumber,
  normalizeCardNumber,
} from '../../../core/entries/cardNumber';
import { spacing } from '../../../ui/tokens';
import { BrandTile } from '../../brands/BrandTile';
import { EntryTextField, useEntryForm } from './EntryTextField';

/** A shorter number is probably still being typed while its field has the focus. */
const USUAL_DIGIT_COUNT = 16;

function CardNumberField() {
  const { t } = useTranslation();
  const number = useWatch({ control: useEntryForm().control, name: 'number' });
  const [isEditing, setIsEditing] = useState(false);
  const brand = detectCardBrand(number);
  const isComplete =
    isCardNumber(number) && (!isEditing || normalizeCardNumber(number).length >= USUAL_DIGIT_COUNT);
  return (
    <EntryTextField
      name="number"
      nextName="holder"
      kind="verbatim"
      inputMode="numeric"
      label={t('passwords.fields.number')}
      onFocus={() => setIsEditing(true)}
      onEndEditing={() => setIsEditing(false)}
      warning={isComplete && !hasValidLuhnChecksum(number) ? t('passwords.form.checksumWarning') : undefined}
      trailing={
        brand !== '' && (
          <View accessible role="img" aria-label={brand} style={styles.brand}>
            <BrandTile title={brand} size={36} />
          </View>
        )
      }
    />
  );
}

export function CardFields() {
  const { t } = useTranslation();
  return (
    <>
      <CardNumberField />
      <EntryTextField
        name="holder"
        nextName="expiryMonth"
        autoCapitalize="words"
        label={t('passwords.fields.holder')}
      />
      <View style={styles.columns}>
        <View style={styles.column}>
          <EntryTextField
            name="expiryMonth"
            nextName="expiryYear"
            inputMode="numeric"
            label={t('passwords.fields.expiryMonth')}
            placeholder={t('passwords.form.monthPlaceholder')}
          />
        </View>
        <View style={styles.column}>
          <EntryTextField
            name="expiryYear"
            nextName="securityCode"
            inputMode="numeric"
            label={t('passwords.fields.expiryYear')}
            placeholder={t('passwords.form.yearPlaceholder')}
          />
        </View>
      </View>
      <EntryTextField
        name="securityCode"
        kind="secret"
        inputMode="numeric"
        returnKeyType="done"
        label={t('passwords.fields.securityCode')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  brand: { marginEnd: spacing.sm },
  columns: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
