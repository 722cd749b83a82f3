import CircleMinus from 'lucide-react-native/icons/circle-minus';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import Type from 'lucide-react-native/icons/type';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_CUSTOM_FIELD_COUNT } from '../../../core/entries/entryForm';
import { Button } from '../../../ui/Button';
import { showMenu } from '../../../ui/dialogs';
import { IconButton } from '../../../ui/IconButton';
import { useTheme } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';
import { EntryTextField, useEntryForm } from './EntryTextField';

export function CustomFields() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fields, append, remove } = useFieldArray({ control: useEntryForm().control, name: 'customFields' });

  function showFieldKinds() {
    showMenu({
      title: t('passwords.customFields.add'),
      actions: [
        {
          title: t('passwords.customFields.text'),
          icon: Type,
          onPress: () => append({ name: '', value: '', isHidden: false }),
        },
        {
          title: t('passwords.customFields.hidden'),
          description: t('passwords.customFields.hiddenHint'),
          icon: EyeOff,
          onPress: () => append({ name: '', value: '', isHidden: true }),
        },
      ],
    });
  }

  return (
    <>
      {fields.map(({ id, isHidden, value }, index) => (
        <View key={id} style={[styles.group, { backgroundColor: colors.surfaceMuted }]}>
          <EntryTextField
            name={`customFields.${index}.name`}
            nextName={`customFields.${index}.value`}
            label={t('passwords.customFields.name')}
            trailing={
              <IconButton
                variant="plain"
                color="danger"
                icon={CircleMinus}
                label={t('passwords.customFields.remove')}
                onPress={() => remove(index)}
              />
            }
          />
          <EntryTextField
            name={`customFields.${index}.value`}
            kind={isHidden ? 'secret' : 'verbatim'}
            // A single-line input would drop the line breaks of an imported value.
            multiline={!isHidden && value.includes('\n')}
            label={t('passwords.customFields.value')}
          />
        </View>
      ))}
      {fields.length < MAX_CUSTOM_FIELD_COUNT && (
        <Button
          variant="plain"
          icon={Plus}
          label={t('passwords.customFields.add')}
          onPress={showFieldKinds}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ group: { gap: 6, padding: 6, borderRadius: radius.card } });
