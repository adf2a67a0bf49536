import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderApp, runAndSettle } from '@/dev/testing/renderApp';

import { confirmAction } from './confirmAction';
import { promptForName } from './promptForName';

const CONFIRMATION = { title: 'Delete?', message: 'It cannot be undone.', confirmLabel: 'Delete' };

beforeEach(() => renderApp('/about'));

test.each([
  ['Delete', true],
  ['Cancel', false],
])('%s resolves a confirmation with %s', async (label, expectedResult) => {
  const onResult = jest.fn();
  await runAndSettle(() => confirmAction(CONFIRMATION).then(onResult));
  await pressControl(label);
  expect(onResult).toHaveBeenCalledWith(expectedResult);
});

test('the screen under a dialog is hidden from screen readers', async () => {
  await runAndSettle(() => confirmAction(CONFIRMATION));
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test('a name that cannot be saved stays in its field with the error', async () => {
  const submitName = () => Promise.reject(new Error('setItem failed.'));
  await runAndSettle(() => promptForName({ title: 'New', fieldLabel: 'Name', submitName }));
  fireEvent.changeText(screen.getByLabelText('Name'), 'The Cellar');

  await pressControl('Save');

  expect(screen.getByText('Could not save. Try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('The Cellar');
});
