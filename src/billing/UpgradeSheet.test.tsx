import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, runAndSettle } from '@/dev/testing/renderApp';

import { requestUpgrade } from './UpgradeSheet';

async function openSheet(limit) {
  const services = await renderApp('/tools');
  const onResult = jest.fn();
  await runAndSettle(() => requestUpgrade(limit).then(onResult));
  return { ...services, onResult };
}

test('the sheet names the limit that was met', async () => {
  await openSheet('takes');
  expect(await screen.findByText('You’ve used your 2 free takes')).toBeOnTheScreen();
});

test('a purchase lets the blocked action continue', async () => {
  const { onResult } = await openSheet('results');
  await pressControl(/Get Full version/);
  expect(onResult).toHaveBeenCalledWith(true);
});

test('Not now leaves the action blocked', async () => {
  const { onResult } = await openSheet('results');
  await pressControl('Not now');
  expect(onResult).toHaveBeenCalledWith(false);
});

test('a pending purchase lets the action continue only once it is approved', async () => {
  const { billing, onResult } = await openSheet('results');
  billing.paymentResult = 'pending';
  await pressControl(/Get Full version/);
  expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();
  expect(onResult).not.toHaveBeenCalled();

  await runAndSettle(() => billing.completePurchase());

  expect(onResult).toHaveBeenCalledWith(true);
});
