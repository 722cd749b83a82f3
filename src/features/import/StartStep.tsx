import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ScanLine from 'lucide-react-native/icons/scan-line';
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

/** The scanner returns to the screen below it, which then lists the new accounts. */
function openScanner() {
  router.dismissTo('/authenticator');
  router.push('/codes/scan');
}

function SourceRow({ source, onPickFiles }: { source: Source; onPickFiles: () => void }) {
  const { t } = useTranslation();
  const name = 'name' in source ? source.name : t(`transfer.sourceNames.${source.id}`);

  async function showHint() {
    // Google Authenticator exports QR codes instead of a file.
    const canScan = source.id === 'googleAuthenticator';
    const choice = await presentSheet<'scan' | 'file'>((close) => (
      <SheetContent
        title={name}
        message={t(`transfer.hints.${source.id}`)}
        footer={
          <>
            {canScan && (
              <Button icon={ScanLine} label={t('authenticator.scan.title')} onPress={() => close('scan')} />
            )}
            <Button
              variant={canScan ? 'secondary' : 'primary'}
              label={t('transfer.haveFile')}
              onPress={() => close('file')}
            />
          </>
        }
      />
    ));
    if (choice === 'scan') openScanner();
    if (choice === 'file') onPickFiles();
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
