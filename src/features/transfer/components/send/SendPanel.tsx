import { keepPreviousData } from '@tanstack/react-query';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { AddressBook, ContactScope } from '../../../../domain/book';
import type { PackageRequest } from '../../../../domain/transferPackage';
import { useAppNavigation } from '../../../../navigation/navigation';
import { useBookQuery } from '../../../../store/queries';
import { getScopeKey } from '../../../../store/scopeKey';
import { QueryView } from '../../../../ui/QueryView';
import { ScrollBody } from '../../../../ui/Screen';
import { estimateScope } from '../../services/estimates';
import { DeviceNameCard } from '../DeviceNameCard';
import { PackageCard } from './PackageCard';
import { PeerSection } from './PeerSection';
import { SendAsFileButton } from './SendAsFileButton';
import { SentHistory } from './SentHistory';

interface SendPanelProps {
  book: AddressBook;
  scope: ContactScope;
  onChangeScope?: () => void;
}

export function SendPanel({ book, scope, onChangeScope }: SendPanelProps): ReactNode {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const [chosenOptions, setChosenOptions] = useState<Partial<PackageRequest>>({});
  const request = { scope, includePhotos: scope.kind !== 'selection', includeNotes: true, ...chosenOptions };
  const estimateQuery = useBookQuery(
    book,
    ['transferEstimate', getScopeKey(scope)],
    (context) => estimateScope(context, scope),
    {
      enabled: isFocused,
      placeholderData: keepPreviousData,
    },
  );

  return (
    <QueryView query={estimateQuery}>
      {(estimate) => (
        <ScrollBody>
          <PackageCard
            book={book}
            request={request}
            estimate={estimate}
            onChangeOptions={(options) => setChosenOptions({ ...chosenOptions, ...options })}
            onChangeScope={onChangeScope}
          />
          {estimate.contactCount > 0 && (
            <>
              <PeerSection onSelect={(peer) => navigation.navigate('Sending', { request, peer })} />
              <SendAsFileButton request={request} />
            </>
          )}
          <DeviceNameCard />
          <SentHistory />
        </ScrollBody>
      )}
    </QueryView>
  );
}
