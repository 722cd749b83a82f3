import { useTranslation } from 'react-i18next';

import {
  CHARACTER_SET_NAMES,
  type GeneratorOptions,
  LENGTH_RANGE,
  SEPARATOR_NAMES,
  WORD_COUNT_RANGE,
} from '../../core/generator/options';
import { Card } from '../../ui/Card';
import { chooseOption } from '../../ui/dialogs';
import { Row, SwitchRow } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { SliderRow } from './SliderRow';

interface OptionCardProps {
  options: GeneratorOptions;
  onChange: (changes: Partial<GeneratorOptions>) => void;
}

export function PasswordOptionCard({ options, onChange }: OptionCardProps) {
  const { t } = useTranslation();
  return (
    <Card dividerInset="text">
      <SliderRow
        label={t('passwords.generator.length')}
        value={options.length}
        range={LENGTH_RANGE}
        onChange={(length) => onChange({ length })}
      />
      {CHARACTER_SET_NAMES.map((name) => (
        <SwitchRow
          key={name}
          title={t(`passwords.generator.${name}`)}
          isOn={options.characterSets[name]}
          onChange={(isOn) => onChange({ characterSets: { ...options.characterSets, [name]: isOn } })}
        />
      ))}
      <SwitchRow
        title={t('passwords.generator.avoidLookAlikes')}
        isOn={options.avoidsLookAlikes}
        onChange={(avoidsLookAlikes) => onChange({ avoidsLookAlikes })}
      />
    </Card>
  );
}

export function PassphraseOptionCard({ options, onChange }: OptionCardProps) {
  const { t } = useTranslation();

  async function chooseSeparator() {
    const separator = await chooseOption({
      title: t('passwords.generator.separator'),
      options: SEPARATOR_NAMES.map((value) => ({
        value,
        title: t(`passwords.generator.separators.${value}`),
      })),
      selectedValue: options.separator,
    });
    if (separator) onChange({ separator });
  }

  return (
    <>
      <Card dividerInset="text">
        <SliderRow
          label={t('passwords.generator.wordCount')}
          value={options.wordCount}
          range={WORD_COUNT_RANGE}
          onChange={(wordCount) => onChange({ wordCount })}
        />
        <Row
          title={t('passwords.generator.separator')}
          value={t(`passwords.generator.separators.${options.separator}`)}
          onPress={chooseSeparator}
        />
        <SwitchRow
          title={t('passwords.generator.capitalize')}
          isOn={options.isCapitalized}
          onChange={(isCapitalized) => onChange({ isCapitalized })}
        />
        <SwitchRow
          title={t('passwords.generator.addDigit')}
          isOn={options.endsWithDigit}
          onChange={(endsWithDigit) => onChange({ endsWithDigit })}
        />
      </Card>
      <Text variant="caption" color="textMuted" isCentered>
        {t('passwords.generator.wordListCredit')}
      </Text>
    </>
  );
}
