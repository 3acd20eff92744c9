import { createAppStore } from '@/store/createAppStore';
import { resumePhotoImports } from '@/store/draft/photoImport.thunks';
import { reconcilePhotoFiles } from '@/store/unreadableData/unreadableData.thunks';
import { createFakeServices, type FakeServices } from '@dev/fakes/createFakeServices';
import { FakeDisk } from '@dev/fakes/fakeDisk';

/** Returns a copy of disk for each point of runOperation at which the process could end. */
export async function recordDiskStates(disk: FakeDisk, runOperation: () => Promise<unknown>) {
  const copyDisk = () => new FakeDisk(new Map(disk.values), new Map(disk.files));
  const diskStates: FakeDisk[] = [];
  const maps: Map<string, unknown>[] = [disk.values, disk.files];
  const spies = maps.flatMap((map) =>
    (['set', 'delete', 'clear'] as const).map((methodName) =>
      jest.spyOn(map, methodName).mockImplementation((...args: unknown[]) => {
        diskStates.push(copyDisk());
        return Reflect.apply(Map.prototype[methodName], map, args);
      }),
    ),
  );
  await runOperation().finally(() => spies.forEach((spy) => spy.mockRestore()));
  return [...diskStates, copyDisk()];
}

/** Runs the store's part of a launch. recoveryErrors holds what the user would be told. */
export async function launchStore(services: FakeServices) {
  const store = await createAppStore(services);
  const recoveryErrors: unknown[] = [];
  await store.dispatch(resumePhotoImports((error) => recoveryErrors.push(error)));
  await store.dispatch(reconcilePhotoFiles());
  return { services, store, recoveryErrors };
}

/** Returns the next launch for each point of runOperation at which the process could end. */
export async function launchAfterEachProcessEnd(
  disk: FakeDisk,
  runOperation: () => Promise<unknown>,
) {
  const diskStates = await recordDiskStates(disk, runOperation);
  return Promise.all(diskStates.map((diskState) => launchStore(createFakeServices(diskState))));
}
