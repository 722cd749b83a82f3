import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useEffect, useState } from 'react';
import { Controller, type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type AccountFormValues, MAX_ACCOUNT_NAME_LENGTH } from '../../core/otp/accountForm';
import { OTP_ALGORITHMS, OTP_DIGIT_COUNTS, type OtpParameters } from '../../core/otp/otpAccount';
import { MAX_PERIOD_SECONDS } from '../../core/otp/otpParameters';
import { Card } from '../../ui/Card';
import { FormTextField } from '../../ui/FormTextField';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { SectionHeader } from '../../ui/SectionHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { spacing } from '../../ui/tokens';

export type AccountForm = UseFormReturn<AccountFormValues, unknown, OtpParameters>;

const ALGORITHM_OPTIONS = OTP_ALGORITHMS.map((value) => ({ value, label: value }));
const DIGIT_OPTIONS = OTP_DIGIT_COUNTS.map((value) => ({ value, label: String(value) }));

function CodeSettings({ form: { control } }: { form: AccountForm }) {
  const { t } = useTranslation();
  const [isExpandedByUser, setIsExpandedByUser] = useState(false);
  const [algorithm, digits, period] = useWatch({ control, name: ['algorithm', 'digits', 'period'] });
  const { errors } = useFormState({ control, name: 'period' });
  const isExpanded = isExpandedByUser || !!errors.period;
  return (
    <>
      <Card>
        <Row
          icon={SlidersHorizontal}
          title={t('authenticator.form.settings')}
          description={t('authenticator.form.settingsSummary', { algorithm, digits, period })}
          hasChevron={false}
          trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="textMuted" />}
          onPress={() => setIsExpandedByUser(!isExpanded)}
        />
      </Card>
      {isExpanded && (
        <View style={styles.settings}>
          <SectionHeader title={t('authenticator.form.algorithm')} />
          <Controller
            control={control}
            name="algorithm"
            render={({ field }) => (
              <SegmentedControl
                options={ALGORITHM_OPTIONS}
                selectedValue={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <SectionHeader title={t('authenticator.form.digits')} />
          <Controller
            control={control}
            name="digits"
            render={({ field }) => (
              <SegmentedControl
                options={DIGIT_OPTIONS}
                selectedValue={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <FormTextField
            control={control}
            name="period"
            label={t('authenticator.form.period')}
            keyboardType="number-pad"
            errorText={t('authenticator.form.periodInvalid', { max: MAX_PERIOD_SECONDS })}
            onFocus={() => setIsExpandedByUser(true)}
          />
        </View>
      )}
    </>
  );
}

/** The fields that adding and editing share. Only adding has a `secretField`. */
export function AccountFormFields({ form, secretField }: { form: AccountForm; secretField?: ReactNode }) {
  const { t } = useTranslation();
  const hasLabel = useWatch({ control: form.control, name: 'label' }).trim() !== '';

  // Either name satisfies the rule whose error the issuer field shows.
  useEffect(() => {
    if (hasLabel) form.clearErrors('issuer');
  }, [form, hasLabel]);

  return (
    <>
      <FormTextField
        control={form.control}
        name="issuer"
        label={t('authenticator.form.issuer')}
        maxLength={MAX_ACCOUNT_NAME_LENGTH}
        errorText={t('authenticator.form.nameRequired')}
        onNext={() => form.setFocus('label')}
      />
      <FormTextField
        control={form.control}
        name="label"
        kind="verbatim"
        label={t('authenticator.form.label')}
        maxLength={MAX_ACCOUNT_NAME_LENGTH}
        onNext={secretField ? () => form.setFocus('secret') : undefined}
      />
      {secretField}
      <CodeSettings form={form} />
    </>
  );
}

const styles = StyleSheet.create({ settings: { gap: spacing.md } });
