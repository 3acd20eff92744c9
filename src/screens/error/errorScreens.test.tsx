import { screen } from '@testing-library/react-native';
import { buildSession } from '@test/builders';
import { createSeededServices } from '@test/createTestStore';
import { getSessionRowLabels } from '@test/queries';
import { launchApp } from '@test/renderApp';
import { enterText, openTab, pressButton } from '@test/userActions';

describe('load error', () => {
  async function launchWithNewerData() {
    const services = createSeededServices();
    services.disk.values.set('schemaVersion', '3').set('session:a', '{"newField":1}');
    await launchApp(services);
    return services;
  }

  it('reports a newer schemaVersion', async () => {
    await launchWithNewerData();

    expect(screen.getByText(/saved by a newer version of Tilth/)).toBeOnTheScreen();
  });

  it('writes nothing', async () => {
    const services = await launchWithNewerData();

    expect(Object.fromEntries(services.disk.values)).toEqual({
      schemaVersion: '3',
      'session:a': '{"newField":1}',
    });
  });

  it('shares the stored values on Export raw data', async () => {
    const services = await launchWithNewerData();

    await pressButton('Export raw data');

    const sharedText = new TextDecoder().decode(services.fileSharing.sharedFiles[0]!.bytes);
    expect(JSON.parse(sharedText)).toEqual({ schemaVersion: '3', 'session:a': '{"newField":1}' });
  });

  it('starts empty after Delete all data', async () => {
    await launchWithNewerData();

    await pressButton('Delete all data');
    await enterText('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete everything');

    expect(await screen.findByText('No sessions yet.')).toBeOnTheScreen();
  });

  it('loads the sessions on Try again after a transient read error', async () => {
    const services = createSeededServices({ sessions: [buildSession()] });
    jest.spyOn(services.keyValueStorage, 'getAllKeys').mockImplementationOnce(() => {
      throw new Error('EIO');
    });
    await launchApp(services);

    await pressButton('Try again');

    expect(getSessionRowLabels()).toHaveLength(1);
  });
});

describe('unreadable records', () => {
  it('are counted on Settings', async () => {
    const services = createSeededServices();
    services.disk.values.set('session:a', '{').set('session:b', '{}');
    await launchApp(services);

    await openTab('Settings');

    expect(screen.getByText("2 records couldn't be read")).toBeOnTheScreen();
  });
});

describe('render error', () => {
  async function launchWithRenderError() {
    // React logs the error that the boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    const services = createSeededServices({ sessions: [buildSession({ photoKinds: ['before'] })] });
    const getImageUri = jest.spyOn(services.photoStorage, 'getImageUri').mockImplementation(() => {
      throw new Error('Render error');
    });
    await launchApp(services);
    return getImageUri;
  }

  it('shows the crash screen', async () => {
    await launchWithRenderError();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('shows the stored sessions after Try again', async () => {
    const getImageUri = await launchWithRenderError();
    getImageUri.mockRestore();

    await pressButton('Try again');

    expect(getSessionRowLabels()).toHaveLength(1);
  });
});
