import { screen } from '@testing-library/react-native';
import type { FakeServices } from '@dev/fakes/createFakeServices';
import { buildSession } from '@test/builders';
import { createSeededServices } from '@test/createTestStore';
import { launchApp, renderApp } from '@test/renderApp';
import { fillNewSession, openTab, pressButton } from '@test/userActions';

function readSharedText({ fileSharing }: FakeServices) {
  return new TextDecoder().decode(fileSharing.sharedFiles[0]!.bytes);
}

describe('a save that fails without a write', () => {
  it('does not show the storage message', async () => {
    const services = createSeededServices();
    services.generateId = () => 'invalid id';
    await launchApp(services);
    await fillNewSession();

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Something went wrong. Try again.');
  });
});

describe('the error log that Settings shares after a failed write', () => {
  async function shareLog() {
    const services = await renderApp();
    await fillNewSession('Secret garden');
    services.disk.failWrites();
    await pressButton('Save');
    services.disk.allowWrites();
    await pressButton('Save');
    await openTab('Settings');
    await pressButton(/^Share error log/);
    return readSharedText(services);
  }

  it('contains the cause', async () => {
    expect(await shareLog()).toContain('Caused by Error [ENOSPC]');
  });

  it('contains no user text', async () => {
    expect(await shareLog()).not.toContain('Secret');
  });
});

describe('the crash screen', () => {
  async function launchWithRenderError() {
    const services = createSeededServices({ sessions: [buildSession({ photoKinds: ['before'] })] });
    services.photoStorage.getImageUri = () => {
      throw new RangeError('Render error');
    };
    // React logs an error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    await launchApp(services);
    return services;
  }

  it('shares a log with the render error', async () => {
    const services = await launchWithRenderError();

    await pressButton('Share error log');

    expect(readSharedText(services)).toContain('renderApp\nRangeError');
  });

  it('exports the raw data', async () => {
    const services = await launchWithRenderError();

    await pressButton('Export raw data');

    expect(readSharedText(services)).toContain('Bed 3');
  });
});
