import { listUrgentItems, type ComplianceItem } from '@fuel-fleet/domain/compliance';
import type { DocumentOwner } from '@fuel-fleet/domain/documents';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getDocumentTitle } from '../../components/document-names.ts';
import type { DocumentView } from '../../data/queries/documents.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Button, TextButton } from '../../ui/Button.tsx';
import { Card, ListCard } from '../../ui/Card.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { DocumentRow } from './DocumentRow.tsx';
import { useItemNavigation } from './use-compliance-items.ts';

interface ItemProps {
  owner: DocumentOwner;
  item: ComplianceItem<DocumentView>;
}

function getItemKey({ document, documentType }: ComplianceItem<DocumentView>): string {
  return document?.id ?? documentType;
}

function ItemRow({ owner, item }: ItemProps): ReactNode {
  const openItem = useItemNavigation(owner);
  return (
    <Touchable onPress={() => openItem(item)}>
      <DocumentRow {...item} />
    </Touchable>
  );
}

function UrgentItemCard({ owner, item }: ItemProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { documentType, document } = item;
  const title = getDocumentTitle(t, document ?? item);
  return (
    <Card gap="none" style={styles.card}>
      <ItemRow owner={owner} item={item} />
      <Button
        variant="secondary"
        isCompact
        icon={Camera}
        label={t(document ? 'documents.replace' : 'documents.add')}
        accessibilityLabel={t(document ? 'documents.replaceNamed' : 'documents.addNamed', { title })}
        onPress={() => navigation.navigate('NewDocument', { owner, documentType, replacedId: document?.id })}
        style={styles.action}
      />
    </Card>
  );
}

interface DocumentChecklistProps {
  owner: DocumentOwner;
  /** Undefined while reading. */
  items: ComplianceItem<DocumentView>[] | undefined;
}

export function DocumentChecklist({ owner, items }: DocumentChecklistProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (items === undefined) {
    return <ListSkeleton />;
  }
  const urgentItems = listUrgentItems(items);
  const validItems = items.filter((item) => item.state === 'valid');
  return (
    <>
      {urgentItems.length > 0 && (
        <SectionHeader
          title={t('documents.needsAttention')}
          detail={t('documents.countOfTotal', { count: urgentItems.length, total: items.length })}
        />
      )}
      {urgentItems.map((item) => (
        <UrgentItemCard key={getItemKey(item)} owner={owner} item={item} />
      ))}
      {validItems.length > 0 && (
        <>
          <SectionHeader title={t('documents.upToDate')} />
          <ListCard>
            {validItems.map((item) => (
              <ItemRow key={getItemKey(item)} owner={owner} item={item} />
            ))}
          </ListCard>
        </>
      )}
      <TextButton
        icon={Plus}
        label={t('documents.addAnother')}
        onPress={() => navigation.navigate('NewDocument', { owner, documentType: 'other' })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  action: { marginHorizontal: SPACING.lg, marginBottom: 14 },
});
