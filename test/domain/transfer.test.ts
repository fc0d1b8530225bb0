import { rosterApi } from '@pathlamp/domain/roster';
import axios from 'axios';
import { afterEach, expect, test, vi } from 'vitest';
import { i18n } from '@/lib/i18n';
import { createHttpApi } from '@/services/api/httpApi';
import { createMedia } from '@/services/media/media';
import { withStallTimeout } from '@/services/media/transfer';
import { sendRoster } from '@/services/roster/sendRoster';

vi.mock('expo-document-picker', () => ({}));
vi.mock('@/services/media/mediaAccess', () => ({}));
vi.mock('@/services/media/sendFile', () => import('@/services/media/sendFile.web'));

afterEach(() => vi.useRealTimers());

test('a transfer is stopped by 15 s of silence, but not by time that the app spent asleep', () => {
  vi.useFakeTimers();
  let signal;
  withStallTimeout({}, (options) => new Promise(() => (signal = options.signal)));

  vi.setSystemTime(Date.now() + 300_000);
  vi.advanceTimersByTime(15_000);
  expect(signal.aborted).toBe(false);
  vi.advanceTimersByTime(15_000);
  expect(signal.aborted).toBe(true);
});

test('the app waits minutes for a list that has been sent, and for undoing it', () => {
  vi.useFakeTimers();
  const never = () => new Promise(() => undefined);
  const post = vi.spyOn(axios, 'post').mockImplementation(never);
  const file = { bytes: 4, blob: new Blob(['Edna']) };
  sendRoster('', 'token', { churchId: 'church', file, choices: {}, dryRun: false });
  const [url, form, { signal, onUploadProgress }] = post.mock.lastCall;
  expect([url, form.get('choices')]).toEqual(['/api/churches/church/roster?dryRun=false', '{}']);
  onUploadProgress({ loaded: 200 });
  vi.advanceTimersByTime(100_000);
  expect(signal.aborted).toBe(false);
  vi.advanceTimersByTime(200_000);
  expect(signal.aborted).toBe(true);

  const request = vi.fn(never);
  vi.spyOn(axios, 'create').mockReturnValue({ request });
  for (const endpoint of [rosterApi.undo, rosterApi.imports]) createHttpApi('').call(endpoint, {});
  expect(request.mock.calls.map(([{ timeout }]) => timeout)).toEqual([300_000, 15_000]);
});

test('an upload asks for its refusal in the app’s language', async ({ onTestFinished }) => {
  onTestFinished(() => i18n.changeLanguage('en'));
  await i18n.changeLanguage('es');
  const post = vi.spyOn(axios, 'post').mockRejectedValue(new Error('No signal'));
  await expect(createMedia('').upload({ blob: new Blob(['Edna']) }, 'token', {})).rejects.toThrow();
  expect(post.mock.lastCall[2].headers).toMatchObject({ 'Accept-Language': 'es' });
});
