import CreditCard from 'lucide-react-native/icons/credit-card';
import FileCheck from 'lucide-react-native/icons/file-check';
import IdCard from 'lucide-react-native/icons/id-card';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getItemTitle, isConvertedNote, type StorableItem } from '../../core/import/importPlan';
import type { ParsedFile } from '../../core/import/parseFile';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ItemRow } from '../../ui/ItemRow';
import { Row, SwitchRow } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { IconTile } from '../../ui/Tile';
import { useFormatters } from '../shell/useFormatters';
import { ImportHeader } from './ImportHeader';
import { type ItemList, ItemListStep } from './ItemListStep';
import { LeftOutSection } from './LeftOutSection';
import { FORMAT_NAMES } from './sources';
import type { Preview } from './useImportFlow';

const ITEM_KINDS = [
  { kind: 'login', icon: KeyRound },
  { kind: 'card', icon: CreditCard },
  { kind: 'identity', icon: IdCard },
  { kind: 'otpAccount', icon: ShieldCheck },
  { kind: 'note', icon: NotebookText },
] as const;

function FileRows({ parsedFiles }: { parsedFiles: readonly ParsedFile[] }) {
  const { t } = useTranslation();
  const sourceNames = [...new Set(parsedFiles.map(({ format }) => FORMAT_NAMES[format]))];
  return (
    <Card dividerInset="tile">
      {sourceNames.map((name) => (
        <ItemRow
          key={name}
          tile={<IconTile icon={FileCheck} color="blue" />}
          title={t('transfer.preview.source', { name })}
          subtitle={parsedFiles
            .filter(({ format }) => FORMAT_NAMES[format] === name)
            .map(({ file }) => file.name)
            .join(', ')}
        />
      ))}
    </Card>
  );
}

interface PreviewStepProps {
  preview: Preview;
  onImport: (items: readonly StorableItem[]) => void;
  onPickFiles: () => void;
}

export function PreviewStep({ preview, onImport, onPickFiles }: PreviewStepProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [openList, setOpenList] = useState<ItemList | null>(null);
  const [keepsConvertedNotes, setKeepsConvertedNotes] = useState(true);
  if (openList) return <ItemListStep list={openList} onClose={() => setOpenList(null)} />;

  const { newItems } = preview.plan;
  const convertedNotes = newItems.filter(isConvertedNote);
  const items = keepsConvertedNotes ? newItems : newItems.filter((item) => !isConvertedNote(item));

  function getListRowProps(title: string, listedItems: readonly StorableItem[]) {
    return {
      title,
      value: formatNumber(listedItems.length),
      onPress: () => setOpenList({ title, rows: listedItems.map((item) => ({ title: getItemTitle(item) })) }),
    };
  }

  return (
    <Screen
      header={<ImportHeader />}
      footer={
        items.length > 0 ? (
          <Button
            label={t('transfer.preview.submit', { count: items.length })}
            onPress={() => onImport(items)}
          />
        ) : (
          <Button variant="secondary" label={t('transfer.chooseAnotherFile')} onPress={onPickFiles} />
        )
      }
    >
      <FileRows parsedFiles={preview.parsedFiles} />
      {items.length === 0 ? (
        <Banner color="blue" icon={Info} message={t('transfer.preview.nothingNew')} />
      ) : (
        <>
          <SectionHeader title={t('transfer.preview.ready')} />
          <Card dividerInset="icon">
            {ITEM_KINDS.map(({ kind, icon }) => {
              const kindItems = items.filter((item) => item.kind === kind);
              const title = t(`transfer.kinds.${kind}`);
              return (
                kindItems.length > 0 && <Row key={kind} icon={icon} {...getListRowProps(title, kindItems)} />
              );
            })}
          </Card>
        </>
      )}
      {convertedNotes.length > 0 && (
        <Card dividerInset="text">
          <Row
            {...getListRowProps(t('transfer.preview.otherTypes'), convertedNotes)}
            description={t('transfer.preview.otherTypesDetail')}
          />
          <SwitchRow
            title={t('transfer.preview.keepAsNotes')}
            isOn={keepsConvertedNotes}
            onChange={setKeepsConvertedNotes}
          />
        </Card>
      )}
      <LeftOutSection preview={preview} onOpenList={setOpenList} />
    </Screen>
  );
}
