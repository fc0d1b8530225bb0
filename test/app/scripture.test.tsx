import { fireEvent, screen } from 'expo-router/testing-library';
import { createFakeServices } from '../fakes/services';
import { launch, press } from './launch';

const CITING = {
  bodyHtml: '<p>John 11:35</p>',
  bible: { id: 'a-bible', name: 'A <b>Bible</b>', language: 'en', notice: 'Public domain' },
  passages: [
    {
      osis: 'John.11.35',
      label: 'John 11:35',
      verses: [{ chapter: 11, verse: 35, text: 'Jesus <wept>.' }],
      missing: [],
      rest: null,
      chapters: 'John.11',
    },
  ],
};

async function openLesson(links) {
  const services = createFakeServices();
  const passageLinks = { body: [], readings: [], questions: [], ...links };
  const course = services.api.addCourse({ enrolled: true, lessons: [{ ...CITING, passageLinks }] });
  await launch(services, { at: `/course/${course.id}/lesson/${course.lessons[0].id}` });
  return { ...services, view: await screen.findByTestId('web-view') };
}

test('a tap in the web view opens the passage in a sheet, with no signal', async () => {
  const { api, view } = await openLesson({ body: [{ from: 3, to: 13, osis: ['John.11.35'] }] });
  const { html } = view.props.source;
  const [, kind, value] = /data-kind="(\w+)"\s+data-value="([^"]+)"/.exec(html);
  api.fail();
  fireEvent(view, 'message', { nativeEvent: { data: JSON.stringify({ kind, value }) } });
  expect(await screen.findByText('Jesus <wept>.')).toBeOnTheScreen();
  expect(screen.getByText('A <b>Bible</b> · Public domain')).toBeOnTheScreen();

  await press('Close');
  expect(screen.queryByText('Jesus <wept>.')).toBeNull();
  expect(screen.getByTestId('web-view').props.source.html).toBe(html);
});

test('a plan’s reading is in the page, and a Bible’s words stay text', async () => {
  const { view } = await openLesson({ readings: [{ from: 0, to: 17, osis: ['John.11.35'] }] });
  expect(view.props.source.html).toContain('Jesus &#60;wept&#62;.');
  expect(view.props.source.html).not.toContain('<b>');
});
