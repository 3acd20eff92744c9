import type { StoredData } from '@/store/persistence/storageFormat';
import type { FakeServices } from '../fakes/createFakeServices';

declare global {
  interface Window {
    /** A browser test sets this before the page loads, to seed it in place of the data set. */
    previewData?: Partial<StoredData>;
    /** Lets a browser test or the console configure the fakes. */
    previewServices: FakeServices;
  }
}
