import { create } from 'zustand';
import type { ImportWarning } from '../../../formats/importResult';
import { useAppNavigation } from '../../../navigation/navigation';

/** What the ImportWarnings screen lists. A file can have too many warnings for a route parameter. */
export const useWarningList = create<{ warnings: ImportWarning[] }>(() => ({ warnings: [] }));

export function useShowWarnings(): (warnings: ImportWarning[]) => void {
  const navigation = useAppNavigation();
  return function showWarnings(warnings) {
    useWarningList.setState({ warnings });
    navigation.navigate('ImportWarnings');
  };
}
