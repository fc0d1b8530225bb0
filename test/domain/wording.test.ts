import { message, translate } from '@pathlamp/locales/message';
import { expect, onTestFinished, test } from 'vitest';
import { formatCount, formatDay, formatPercent } from '@/lib/format';
import { i18n, t } from '@/lib/i18n';

test('messages, dates and numbers follow a change of language', async () => {
  const shown = () => [
    translate(t, message('groups.errors.nameTaken', { name: '$t(common.back) {{name}}' })),
    formatDay('2027-07-03'),
    formatCount(12345),
    formatPercent(45),
    t('formats.rate', { rate: 1.25 }),
  ];
  expect(shown()).toEqual([
    'This church already has a group called “$t(common.back) {{name}}”.',
    '3 July 2027',
    '12,345',
    '45%',
    '1.25×',
  ]);

  i18n.addResourceBundle('de', 'translation', {
    formats: { locale: 'de', percent: '{{percent}} %' },
    groups: { errors: { nameTaken: 'Vergeben' } },
  });
  onTestFinished(() => i18n.changeLanguage('en'));
  await i18n.changeLanguage('de');
  expect(shown()).toEqual(['Vergeben', '3. Juli 2027', '12.345', '45 %', '1,25×']);
});
