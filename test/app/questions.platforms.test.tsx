import { randomUUID } from 'node:crypto';
import { answersApi } from '@pathlamp/domain/answers';
import { questionsApi } from '@pathlamp/domain/questions';
import { printToFileAsync } from 'expo-print';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { createFakeServices } from '../fakes/services';
import { File } from './doubles/fileSystem';
import { launch, press, relaunch } from './launch';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

async function openQuestions() {
  const services = createFakeServices();
  const questions = ['How did you come to know Jesus?', 'Whom could you tell?'].map((prompt) => ({
    id: randomUUID(),
    kind: 'open',
    prompt,
  }));
  const course = services.api.addCourse({ enrolled: true, lessons: [{ questions, unlocked: true }, {}] });
  const at = `/course/${course.id}/lesson/${course.lessons[0].id}`;
  const app = await launch(services, { at });
  await press('Go to the questions');
  return { services, app, at };
}

test('answers typed with no signal are there after the app is killed, and are then sent once', async () => {
  const { services, app, at } = await openQuestions();
  const { api } = services;
  const type = (words) => act(async () => fireEvent.changeText(screen.getByLabelText('Your answer'), words));
  api.on(questionsApi.saveWorksheet, () => undefined);
  api.on(answersApi.save, (write) => ({ ...write, id: randomUUID(), version: 1, groupLeaderIds: [] }));
  api.fail();
  await type('At camp');
  await press('Next question');
  await type('My sister');
  app.unmount();

  relaunch(services, at);
  expect(await screen.findByDisplayValue('My sister')).toBeOnTheScreen();
  api.fail(false);
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  const sent = api.calls.filter(({ endpoint }) => endpoint === answersApi.save);
  expect(sent.map(({ input }) => input.text)).toEqual(['At camp', 'My sister']);
});

test('a lesson’s booklet gets margins on every page, and goes to the share sheet', async () => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File('file:///cache/printed.pdf');
    file.write(html);
    return { uri: file.uri };
  });
  const { services } = await openQuestions();
  await press('Lesson menu');
  await press(/Print this lesson/);
  await waitFor(() => expect(services.shareFile.shared).toMatchObject([{ mime: 'application/pdf' }]));
  const [{ html, margins }] = printToFileAsync.mock.lastCall;
  expect(margins).toEqual({ top: 54, right: 54, bottom: 54, left: 54 });
  expect(html).toMatch(/@page \{[^}]*margin: 54pt[^]*Whom could you tell\?[^]*class="writing"/);
});
