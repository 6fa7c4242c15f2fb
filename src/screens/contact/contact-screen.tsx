import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AuditRow } from '../../components/audit-row';
import { DirectoryHeading } from '../../components/directory/directory-heading';
import { useContactActions } from '../../components/directory/use-contact-actions';
import { QueryPlaceholder } from '../../components/query-placeholder';
import { QueryScreen } from '../../components/query-screen';
import type { Contact } from '../../domain/records/contact';
import { formatCount } from '../../domain/text';
import { useAuditList } from '../../hooks/use-audit-list';
import { useDirectoryEntry } from '../../hooks/use-directory';
import type { ScreenProps } from '../../navigation/routes';
import type { DirectoryEntry } from '../../storage/directory-records';
import { EmptyState } from '../../ui/empty-state';
import { Group, GroupItem } from '../../ui/group';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { HeaderButton } from '../../ui/screen-header';
import { SectionHeader } from '../../ui/section-header';

function ContactLinks({ contact, onEdit }: { contact: Contact; onEdit: () => void }): ReactElement {
  const actions = useContactActions(contact);
  const isPhoneDialable = actions.some(({ channel }) => channel === 'phone');
  return (
    <Group>
      {!!contact.phone && !isPhoneDialable && <ListRow icon="phone" title={contact.phone} />}
      {actions.map(({ verb, icon, address, onPress }) => (
        <ListRow
          key={verb}
          icon={icon}
          title={verb}
          titleVariant="heading"
          color="accent"
          subtitle={address}
          onPress={onPress}
        />
      ))}
      {actions.length === 0 && (
        <ListRow icon="plus" title="Add a phone number or email" color="accent" onPress={onEdit} />
      )}
    </Group>
  );
}

function ContactDetails({ entry }: { entry: DirectoryEntry<'contacts'> }): ReactElement {
  const navigation = useNavigation();
  const { record: contact, auditCount } = entry;
  const query = useAuditList({ contactId: contact.id });
  const audits = query.data ?? [];
  const openEditor = (): void => navigation.navigate('ContactEditor', { contactId: contact.id });

  return (
    <Screen
      layout="fixed"
      onBack={navigation.goBack}
      actions={
        <HeaderButton
          label="Edit"
          accessibilityLabel="Edit contact"
          variant="plain"
          onPress={openEditor}
        />
      }
    >
      <List
        data={audits}
        keyExtractor={({ id }) => id}
        onEndReached={query.loadNextPage}
        header={
          <>
            <DirectoryHeading icon="user" name={contact.name} subtitle={contact.role} />
            <ContactLinks contact={contact} onEdit={openEditor} />
            {auditCount > 0 && <SectionHeader title={formatCount(auditCount, 'audit')} />}
          </>
        }
        empty={
          query.data ? (
            <EmptyState
              icon="clipboard-list"
              title="No audits yet"
              text="Choose this contact when you start an audit, and it will show here."
            />
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
        renderItem={({ item, index }) => (
          <GroupItem isFirst={index === 0} isLast={index === audits.length - 1}>
            <AuditRow audit={item} />
          </GroupItem>
        )}
      />
    </Screen>
  );
}

export function ContactScreen({ route }: ScreenProps<'Contact'>): ReactElement {
  const query = useDirectoryEntry('contacts', route.params.contactId);
  return <QueryScreen query={query}>{(entry) => <ContactDetails entry={entry} />}</QueryScreen>;
}
