import { useRef, useState } from 'react';
import { useServices } from '../../../store/services';
import { applyDeviceWrite, type DeviceWriteReport, type DeviceWriteRequest } from '../services/applyDeviceWrite';

type DeviceWriteState =
  | { phase: 'preview' }
  | { phase: 'writing'; request: DeviceWriteRequest; completedCount: number }
  | { phase: 'report'; request: DeviceWriteRequest; report: DeviceWriteReport };

interface DeviceWrite {
  state: DeviceWriteState;
  /** Returns to the preview phase when it rejects. */
  startWrite: (request: DeviceWriteRequest) => Promise<void>;
  stopWrite: () => void;
  showPreview: () => void;
}

export function useDeviceWrite(): DeviceWrite {
  const services = useServices();
  const [state, setState] = useState<DeviceWriteState>({ phase: 'preview' });
  const controllerRef = useRef<AbortController>(null);

  function showPreview(): void {
    setState({ phase: 'preview' });
  }

  async function startWrite(request: DeviceWriteRequest): Promise<void> {
    const onProgress = (completedCount: number): void => setState({ phase: 'writing', request, completedCount });
    const releaseScreen = services.system.keepScreenAwake();
    controllerRef.current = new AbortController();
    onProgress(0);
    try {
      const report = await applyDeviceWrite(services, request, { signal: controllerRef.current.signal, onProgress });
      setState({ phase: 'report', request, report });
    } catch (error) {
      showPreview();
      throw error;
    } finally {
      releaseScreen();
    }
  }

  return { state, startWrite, showPreview, stopWrite: () => controllerRef.current?.abort() };
}
