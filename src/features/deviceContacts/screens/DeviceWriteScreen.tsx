import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../navigation/navigation';
import { PreviewLoader } from '../components/PreviewLoader';
import { WriteProgress } from '../components/WriteProgress';
import { WriteReport } from '../components/WriteReport';
import { useDeviceWrite } from '../hooks/useDeviceWrite';

export function DeviceWriteScreen({ route }: ScreenProps<'DeviceWrite'>): ReactNode {
  const { state, startWrite, stopWrite, showPreview } = useDeviceWrite();
  switch (state.phase) {
    case 'preview':
      return <PreviewLoader bookId={route.params.bookId} onWrite={startWrite} />;
    case 'writing':
      return <WriteProgress request={state.request} completedCount={state.completedCount} onStop={stopWrite} />;
    case 'report':
      return <WriteReport request={state.request} report={state.report} onReviewRemaining={showPreview} />;
  }
}
