import type { Tour } from '../Tour';

const tourPurchase: Tour = async (app, capture) => {
  await app.open('/');
  await app.page.evaluate(() => (devServices.billing.delayMs = 4000));
  await app.press('Settings');
  await capture('price-loading');
  await app.waitForText('$9.99');
  await capture('free');

  await app.page.evaluate(() => (devServices.billing.delayMs = 0));
  await app.press('Restore Purchases');
  await capture('nothing-to-restore');
  for (const paymentResult of ['cancelled', 'pending'] as const) {
    await app.page.evaluate(
      (result) => (devServices.billing.paymentResult = result),
      paymentResult,
    );
    await app.press(/Get Full version/);
    await capture(paymentResult);
  }
  await app.page.evaluate(() => (devServices.billing.failMode = 'refused'));
  await app.press(/Get Full version/);
  await capture('store-unreachable');

  await app.page.evaluate(() =>
    Object.assign(devServices.billing, { failMode: null, paymentResult: 'purchased' }),
  );
  await app.press(/Get Full version/);
  await capture('bought');
  await app.press('About Howlscout');
  await capture('about');
};

const tourError: Tour = async (app, capture) => {
  await app.open('/');
  await app.page.evaluate(() => {
    devServices.audioRoute.subscribe = () => {
      throw new Error('Thrown on purpose, to reach the error screen.');
    };
  });
  await app.press('Settings');
  await app.waitForText('Something went wrong');
  await capture('error-screen');
};

export const tours = [tourPurchase, tourError];
