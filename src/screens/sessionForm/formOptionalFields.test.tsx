import { screen } from '@testing-library/react-native';
import { buildSession } from '@test/builders';
import { readStoredData } from '@test/createTestStore';
import { renderApp, restartApp } from '@test/renderApp';
import { enterText, fillNewSession, pressButton, selectOption } from '@test/userActions';

const HERBICIDE_DETAILS = {
  herbicideProduct: 'Glyphosate',
  herbicideRate: '20 ml/L',
  treatedArea: '40 m²',
};
const HERBICIDE_SESSION = buildSession({
  method: 'herbicide',
  peopleCount: 3,
  ...HERBICIDE_DETAILS,
});

async function fillHerbicideSession() {
  const services = await renderApp();
  await fillNewSession();
  await selectOption('Herbicide');
  await enterText('Product', 'Glyphosate');
  await enterText('Rate', '20 ml/L');
  await enterText('Area treated', '40 m²');
  return services;
}

describe('herbicide details', () => {
  it('are hidden for another method', async () => {
    await fillHerbicideSession();

    await selectOption('Hoeing');

    expect(screen.queryByLabelText('Product')).not.toBeOnTheScreen();
  });

  it('are neither validated nor stored for another method', async () => {
    const services = await fillHerbicideSession();
    await enterText('Product', 'a'.repeat(101));

    await selectOption('Hoeing');
    await pressButton('Save');

    expect(readStoredData(services).sessions).toMatchObject([
      { herbicideProduct: '', herbicideRate: '', treatedArea: '' },
    ]);
  });

  it('are filled in by "Use last"', async () => {
    await renderApp({ sessions: [HERBICIDE_SESSION] });
    await pressButton('New session');
    await pressButton('Bed 3');

    await pressButton('Use last');

    expect(screen.getByLabelText('Product')).toHaveDisplayValue('Glyphosate');
    expect(screen.getByLabelText('Rate')).toHaveDisplayValue('20 ml/L');
    expect(screen.getByLabelText('Area treated')).toHaveDisplayValue('40 m²');
  });

  it('are not filled in by selecting a plot', async () => {
    await renderApp({ sessions: [HERBICIDE_SESSION] });
    await pressButton('New session');
    await pressButton('Bed 3');

    await pressButton('Add product, rate and area');

    expect(screen.getByLabelText('Product')).toHaveDisplayValue('');
  });
});

describe('People', () => {
  it('rejects an empty value', async () => {
    await renderApp();
    await fillNewSession();

    await enterText('People', '');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'People must be a whole number from 1 to 999.',
    );
  });

  it('previews the person-hours', async () => {
    await renderApp();
    await pressButton('New session');
    await selectOption('2 h');

    await pressButton('Increase people');

    expect(screen.getByText('Person-hours: 4 h')).toBeOnTheScreen();
  });
});

describe('the format 2 fields', () => {
  it('are restored from the draft and stored on Save', async () => {
    const services = await fillHerbicideSession();
    await selectOption('Not timed');
    await enterText('People', '12');

    await restartApp(services);
    await pressButton('Save');

    expect(readStoredData(services).sessions).toMatchObject([
      { ...HERBICIDE_DETAILS, peopleCount: 12, isUntimed: true, endAt: null },
    ]);
  });

  it('are copied by "Log again"', async () => {
    const services = await renderApp({ sessions: [HERBICIDE_SESSION] });
    await pressButton(/^Bed 3,/);

    await pressButton('Log again');
    await pressButton('Save');

    expect(readStoredData(services).sessions[0]).toMatchObject({
      ...HERBICIDE_DETAILS,
      peopleCount: 3,
      startAt: '2027-06-19T11:00:00.000Z',
    });
  });
});
