import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../../navigation/navigation';
import { useDatabaseQuery } from '../../../store/queries';
import { getScopeKey } from '../../../store/scopeKey';
import { useServices } from '../../../store/services';
import { QueryView } from '../../../ui/QueryView';
import { Screen } from '../../../ui/Screen';
import { useAction } from '../../../ui/useAction';
import { PrintHeader } from '../components/PrintHeader';
import { PrintPane } from '../components/PrintPane';
import { useScopePicker } from '../hooks/useScopePicker';
import { getDefaultPrintOptions } from '../services/printOptions';
import { readPrintSource } from '../services/printSource';

export function PrintScreen({ route }: ScreenProps<'Print'>): ReactNode {
  const { system } = useServices();
  const [scope, setScope] = useState(route.params.scope);
  const [options, setOptions] = useState(() => getDefaultPrintOptions(system.getLocale().regionCode));
  const scopeKey = getScopeKey(scope);
  const sourceQuery = useDatabaseQuery(['printSource', scopeKey], (context) => readPrintSource(context, scope), {
    gcTime: 0,
  });
  const pickScope = useScopePicker(route.params.scope);
  const changeScope = useAction(async () => setScope((await pickScope()) ?? scope));
  const header = <PrintHeader options={options} onChange={setOptions} />;

  if (!sourceQuery.isSuccess) {
    return (
      <Screen header={header}>
        <QueryView query={sourceQuery}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <PrintPane
      key={scopeKey}
      header={header}
      source={sourceQuery.data}
      options={options}
      onChangeScope={changeScope.run}
    />
  );
}
