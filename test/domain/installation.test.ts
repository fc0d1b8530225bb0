import { chooseLanguage } from '@pathlamp/locales/chooseLanguage';
import { expect, test } from 'vitest';
import { installWay } from '@/lib/installation';
import { BROWSERS } from '../support/browserNames';

test.each(Object.entries(BROWSERS))('%s gets its own steps', (way, userAgent) => {
  expect(installWay({ userAgent, maxTouchPoints: 0 })).toBe(way);
});

test('an iPad that calls itself a Mac gets Safari’s steps, and a browser that can’t install gets none', () => {
  expect(installWay({ userAgent: BROWSERS.macSafari, maxTouchPoints: 5 })).toBe('iosSafari');
  for (const userAgent of [
    BROWSERS.macSafari.replace('17.5', '16.6'),
    'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:128.0) Gecko/20100101 Firefox/128.0',
  ])
    expect(installWay({ userAgent, maxTouchPoints: 0 })).toBeUndefined();
});

test('the first of a device’s languages that is on offer is chosen', () => {
  expect(chooseLanguage(['fr', 'es-MX', 'en-US'], ['en', 'es'])).toBe('es');
  expect(chooseLanguage(['fr'], ['en', 'es'])).toBeUndefined();
});
