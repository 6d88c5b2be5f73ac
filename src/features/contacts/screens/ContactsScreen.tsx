import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useNewBookPrompt } from '../../../components/pickers/useNewBookPrompt';
import type { AddressBook } from '../../../domain/book';
import { useAppNavigation } from '../../../navigation/navigation';
import { useActiveBook } from '../../../store/books';
import { ShelfMark } from '../../../ui/BookCover';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { TabHeader } from '../../../ui/headers/TabHeader';
import { InsetOverride } from '../../../ui/InsetOverride';
import { QueryView } from '../../../ui/QueryView';
import { Screen } from '../../../ui/Screen';
import { TABLET_MIN_WIDTH } from '../../../ui/theme/metrics';
import { createStyleHook } from '../../../ui/theme/theme';
import { useAction } from '../../../ui/useAction';
import { ContactDetailPane } from '../components/detail/ContactDetailPane';
import { ContactListPane } from '../components/list/ContactListPane';

const LIST_PANE_WIDTH = 380;

function BookContacts({ book }: { book: AddressBook }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isSplit = useWindowDimensions().width >= TABLET_MIN_WIDTH;
  const [shownContactId, setShownContactId] = useState<string>();
  const openContact = useCallback(
    (contactId: string) =>
      isSplit ? setShownContactId(contactId) : navigation.navigate('ContactDetail', { contactId }),
    [isSplit, navigation],
  );

  return (
    <View style={styles.panes}>
      <View style={isSplit ? styles.listPane : styles.flexiblePane}>
        <InsetOverride clearedEdge={isSplit ? 'right' : undefined}>
          <ContactListPane
            book={book}
            highlightedContactId={isSplit ? shownContactId : undefined}
            onOpenContact={openContact}
          />
        </InsetOverride>
      </View>
      {isSplit && (
        <View style={styles.flexiblePane}>
          <InsetOverride clearedEdge="left">
            {shownContactId ? (
              <ContactDetailPane
                key={shownContactId}
                contactId={shownContactId}
                leading="none"
                onDeleted={() => setShownContactId(undefined)}
              />
            ) : (
              <EmptyState
                picture="person"
                title={t('contacts.noSelection.title')}
                message={t('contacts.noSelection.message')}
              />
            )}
          </InsetOverride>
        </View>
      )}
    </View>
  );
}

export function ContactsScreen(): ReactNode {
  const { t } = useTranslation();
  const bookQuery = useActiveBook();
  const addBook = useAction(useNewBookPrompt());

  if (bookQuery.data) return <BookContacts key={bookQuery.data.id} book={bookQuery.data} />;
  return (
    <Screen
      header={<TabHeader title={t('common.tabs.Contacts')} subtitle={bookQuery.isSuccess ? t('books.noBooks') : ''} />}
    >
      <QueryView query={bookQuery}>
        {() => (
          <EmptyState picture={<ShelfMark />} title={t('books.empty.title')} message={t('books.empty.message')}>
            <Button label={t('books.empty.create')} onPress={addBook.run} />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: LIST_PANE_WIDTH, borderRightWidth: 1, borderRightColor: colors.border },
  flexiblePane: { flex: 1 },
}));
