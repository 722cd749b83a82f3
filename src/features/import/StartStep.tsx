import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ItemRow } from '../../ui/ItemRow';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { SheetContent } from '../../ui/SheetContent';
import { presentSheet } from '../../ui/sheetStore';
import { IconTile } from '../../ui/Tile';
import { BrandTile } from '../brands/BrandTile';
import { ImportHeader } from './ImportHeader';
import { type Source, SOURCE_GROUPS } from './sources';

function SourceRow({ source, onPickFiles }: { source: Source; onPickFiles: () => void }) {
  const { t } = useTranslation();
  const name = 'name' in source ? source.name : t(`transfer.sourceNames.${source.id}`);

  async function showHint() {
    const isConfirmed = await presentSheet<boolean>((close) => (
      <SheetContent
        title={name}
        message={t(`transfer.hints.${source.id}`)}
        footer={<Button label={t('transfer.haveFile')} onPress={() => close(true)} />}
      />
    ));
    if (isConfirmed) onPickFiles();
  }

  const tile =
    'name' in source ? (
      <BrandTile title={source.name} url={source.url} />
    ) : (
      <IconTile icon={source.id === 'csv' ? FileSpreadsheet : FileText} color="neutral" />
    );
  return <ItemRow tile={tile} title={name} hasChevron onPress={() => void showHint()} />;
}

export function StartStep({ onPickFiles, isPicking }: { onPickFiles: () => void; isPicking: boolean }) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ImportHeader />}
      footer={
        <Button icon={FolderOpen} label={t('transfer.chooseFile')} isBusy={isPicking} onPress={onPickFiles} />
      }
    >
      <Banner
        color="accent"
        icon={ShieldCheck}
        title={t('transfer.introTitle')}
        message={t('transfer.introMessage')}
      />
      {SOURCE_GROUPS.map(({ id, sources }) => (
        <Fragment key={id}>
          <SectionHeader title={t(`transfer.groups.${id}`)} />
          <Card dividerInset="tile">
            {sources.map((source) => (
              <SourceRow key={source.id} source={source} onPickFiles={onPickFiles} />
            ))}
          </Card>
        </Fragment>
      ))}
    </Screen>
  );
}
