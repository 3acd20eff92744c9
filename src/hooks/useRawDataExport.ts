import { exportRawData } from '@/store/persistence/exportRawData';
import { useAsyncAction } from './useAsyncAction';
import { useServices } from './useServices';

export function useRawDataExport(): () => void {
  const services = useServices();
  return useAsyncAction(() => exportRawData(services), "Couldn't export the raw data.").startAction;
}
