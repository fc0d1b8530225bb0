import { loadLanguage } from '@pathlamp/locales/loadLanguage';
import { message, translate } from '@pathlamp/locales/message';
import { expect, onTestFinished, test, vi } from 'vitest';
import { activitySummary } from '@/components/tracking/wording';
import { formatCount, formatDay, formatList, formatPercent } from '@/lib/format';
import { followRegion, i18n, t } from '@/lib/i18n';

test('a member reads 14 days exactly from when they are idle, at any hour of the day', () => {
  const HOUR = 3_600_000;
  onTestFinished(() => void vi.useRealTimers());
  for (let hour = 0; hour < 24; hour++) {
    const now = Date.UTC(2027, 2, 30, hour);
    vi.setSystemTime(now);
    const summary = (status, ago) =>
      activitySummary({ status, lastActivityAt: new Date(now - ago).toISOString() });
    expect(summary('on-track', 14 * 24 * HOUR - 1)).toBe('Active 13 days ago');
    expect(summary('idle', 14 * 24 * HOUR)).toBe('No activity for 14 days');
  }
});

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

async function speak(language, deviceTags = []) {
  await loadLanguage(i18n, language);
  const usual = i18n.getResource(language, 'translation', 'formats.locale');
  onTestFinished(() =>
    i18n.addResource(language, 'translation', 'formats.locale', usual).changeLanguage('en'),
  );
  followRegion(language, deviceTags);
  await i18n.changeLanguage(language);
}

test.each([
  ['en', ['en-US'], 'January 6, 2027', '12,345 learners'],
  ['en', ['es-US', 'en-GB'], '6 January 2027', '12,345 learners'],
  ['en', ['es-US'], 'January 6, 2027', '12,345 learners'],
  ['es', ['es-MX'], '6 de enero de 2027', '12,345 estudiantes'],
  ['es', ['es-CO'], '6 de enero de 2027', '12.345 estudiantes'],
  ['es', ['en-GB'], '6 de enero de 2027', '12,345 estudiantes'],
])('%s on a device set to %j says %s and %s', async (language, deviceTags, day, learners) => {
  await speak(language, deviceTags);
  expect([formatDay('2027-01-06'), t('courses.learnerCount', { count: 12345 })]).toEqual([day, learners]);
});

test.each(['en', 'es'])('lists in %s are joined as Unicode’s locale data has it', async (language) => {
  await speak(language);
  const standard = new Intl.ListFormat(t('formats.locale'));
  for (const names of [
    [],
    ['Ana'],
    ['Ana', 'Luis'],
    ['Ana', 'Luis', 'Inés'],
    ['Ana', 'Hilda'],
    ['Agua', 'Hielo'],
  ])
    expect(formatList(names)).toBe(standard.format(names));
});
