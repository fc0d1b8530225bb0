import { LEADERS, SIGNED_IN } from './stage';

export default {
  'GET /bibles': [SIGNED_IN, () => ['/bibles']],
  'PUT /me/bible': [SIGNED_IN, () => ['/me/bible', { bibleId: null }]],
  'GET /passages': [SIGNED_IN, () => ['/passages?ref=John+3:16']],
  'POST /courses/:courseId/passages': [
    LEADERS,
    ({ course }) => [`/courses/${course.id}/passages`, { bodyHtml: '<p>John 3:16</p>', texts: ['John 1'] }],
  ],
  'GET /reading-plans/books': [SIGNED_IN, () => ['/reading-plans/books']],
  'POST /reading-plans/preview': [SIGNED_IN, () => ['/reading-plans/preview', { list: 'John 1' }]],
  'POST /reading-plans': [
    LEADERS,
    ({ church }) => ['/reading-plans', { churchId: church.id, title: 'John', books: ['John'], days: 1 }],
  ],
};
