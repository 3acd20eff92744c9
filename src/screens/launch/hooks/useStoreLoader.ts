import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/useServices';
import { createAppStore } from '@/store/createAppStore';
import type { AppStore } from '@/store/types';

type LoadState =
  | { status: 'loading' }
  | { status: 'loaded'; store: AppStore }
  | { status: 'failed'; error: unknown };

export function useStoreLoader(): { loadState: LoadState; retryLoad: () => void } {
  const services = useServices();
  const [loadState, setLoadState] = useState<LoadState>({ status: 'loading' });

  useEffect(() => {
    if (loadState.status !== 'loading') return;
    createAppStore(services).then(
      (store) => setLoadState({ status: 'loaded', store }),
      (error: unknown) => {
        services.errorLog.reportError('loadStore', error);
        setLoadState({ status: 'failed', error });
      },
    );
  }, [services, loadState.status]);

  return { loadState, retryLoad: () => setLoadState({ status: 'loading' }) };
}
