import { usePreventRemove } from 'expo-router/react-navigation';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { SectionedList } from '../../ui/SectionedList';
import { NavigationHeader } from '../shell/headers';

export interface ItemList {
  title: string;
  rows: readonly { title: string; description?: string }[];
}

/** Names the items behind one row of the preview. Back returns to the preview. */
export function ItemListStep({ list, onClose }: { list: ItemList; onClose: () => void }) {
  const { t } = useTranslation();
  usePreventRemove(true, onClose);
  const sections = useMemo(
    () => [{ key: 'items', items: list.rows.map((row, index) => ({ ...row, id: String(index) })) }],
    [list],
  );
  return (
    <Screen header={<NavigationHeader title={list.title} onLeave={onClose} />} isScrollable={false}>
      <SectionedList
        sections={sections}
        dividerInset="text"
        renderItem={({ title, description }) => (
          <Row title={title || t('common.untitled')} description={description} />
        )}
      />
    </Screen>
  );
}
