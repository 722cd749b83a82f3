import SearchX from 'lucide-react-native/icons/search-x';
import TextSearch from 'lucide-react-native/icons/text-search';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Row';
import { spacing } from '../../ui/tokens';
import { useOpenGlobalSearch } from './searchQuery';

/** Leads a tab's search results. Renders nothing without a query. */
export function WidenSearchRow({ query }: { query: string }) {
  const { t } = useTranslation();
  const openGlobalSearch = useOpenGlobalSearch();
  if (query.trim() === '') return null;
  return (
    <Card style={styles.card}>
      <Row icon={TextSearch} title={t('common.searchEverything')} onPress={() => openGlobalSearch(query)} />
    </Card>
  );
}

/** Replaces a tab's list when its search finds nothing. */
export function NoSearchResults({ query }: { query: string }) {
  const { t } = useTranslation();
  const openGlobalSearch = useOpenGlobalSearch();
  return (
    <EmptyState icon={SearchX} title={t('common.noResultsTitle')} message={t('common.noResultsMessage')}>
      <Button
        variant="secondary"
        icon={TextSearch}
        label={t('common.searchEverything')}
        onPress={() => openGlobalSearch(query)}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.md } });
