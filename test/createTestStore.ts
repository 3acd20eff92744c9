import { createAppStore } from '@/store/createAppStore';
import { loadStoredData } from '@/store/persistence/loadStoredData';
import type { StoredData } from '@/store/persistence/storageFormat';
import { createFakeServices, type FakeServices } from '@dev/fakes/createFakeServices';
import { seedDisk } from '@dev/seedDisk';

export function createSeededServices(data: Partial<StoredData> = {}) {
  const services = createFakeServices();
  seedDisk(services.disk, data);
  return services;
}

export async function createTestStore(data: Partial<StoredData> = {}) {
  const services = createSeededServices(data);
  return { services, store: await createAppStore(services) };
}

/** Returns what the next launch would load. */
export function readStoredData(services: FakeServices) {
  return loadStoredData(services.keyValueStorage).data;
}
