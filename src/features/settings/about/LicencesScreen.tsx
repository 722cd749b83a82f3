import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { SectionedList } from '../../../ui/SectionedList';
import { SheetContent } from '../../../ui/SheetContent';
import { presentSheet } from '../../../ui/sheetStore';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { NavigationHeader } from '../../shell/headers';
import { useErrorReporter } from '../../shell/useAction';

interface LicensedPackage {
  /** The name of the package or native library. */
  id: string;
  /** The name of the licence. */
  licence: string;
  paragraphIndexes: number[];
}

/** The output of `scripts/generate-licences.mjs`. */
interface LicenceData {
  packages: LicensedPackage[];
  paragraphs: string[];
}

function showLicenceText({ id, licence, paragraphIndexes }: LicensedPackage, paragraphs: readonly string[]) {
  void presentSheet(() => (
    <SheetContent title={id} message={licence}>
      <Card isPadded>
        {paragraphIndexes.map((paragraphIndex, position) => (
          <Text key={position} variant="secondary">
            {paragraphs[paragraphIndex]}
          </Text>
        ))}
      </Card>
    </SheetContent>
  ));
}

function PackageList({ packages, paragraphs }: LicenceData) {
  const sections = useMemo(() => [{ key: 'packages', items: packages }], [packages]);
  return (
    <SectionedList
      sections={sections}
      dividerInset="text"
      renderItem={(item) => (
        <Row
          title={item.id}
          description={item.licence}
          onPress={item.paragraphIndexes.length > 0 ? () => showLicenceText(item, paragraphs) : undefined}
        />
      )}
    />
  );
}

export function LicencesScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const reportError = useErrorReporter();
  const [licenceData, setLicenceData] = useState<LicenceData>();

  useEffect(() => {
    import('./licences.json').then((module) => setLicenceData(module.default), reportError);
  }, [reportError]);

  return (
    <Screen header={<NavigationHeader title={t('settings.about.licences')} />} isScrollable={false}>
      {licenceData ? <PackageList {...licenceData} /> : <ActivityIndicator color={colors.accent} />}
    </Screen>
  );
}
