import { describe, expect, test } from 'vitest';
import { BOOKS } from '../../backend/services/bibles/books';
import { findLessonReferences } from '../../backend/services/bibles/lessonReferences';
import { usualVerseCounts } from '../../backend/services/bibles/parsers';
import { findReferences, readReferences } from '../../backend/services/bibles/references';
import { labelOf, osisOf, placeOf } from '../../backend/services/bibles/spans';
import { readReadingList } from '../../backend/services/readingPlans/readingList';

const osisIn = (spans) => spans?.map(osisOf).join(' ');
const foundIn = (text, language) => findReferences(text, language).flatMap(({ spans }) => spans);

describe.each(['en', 'es'])('in a course whose language is %s', (language) => {
  test.each([
    ['1 John 4:8', '1John.4.8'],
    ['1 Juan 4:8', '1John.4.8'],
    ['Primera de Juan 4:8', '1John.4.8'],
    ['1. John 4:8', 'John.4.8'],
    ['Week 1 John 3:16', 'John.3.16'],
    ['Día 2 Juan 4:1', 'John.4.1'],
    ['Day 2 1 John 1:9', '1John.1.9'],
    ['Each day 1 John 1:9 holds.', '1John.1.9'],
    ['Gálatas 5:22 al 23', 'Gal.5.22-Gal.5.23'],
    ['Lee Juan 3:16 al grupo.', 'John.3.16'],
    ['Jude 24', 'Jude.1.24'],
    ['Judas 24,25', 'Jude.1.24 Jude.1.25'],
    ['Rom. 8:1–4, 28', 'Rom.8.1-Rom.8.4 Rom.8.28'],
    ['Rom 8:1-4, 28, 1 Peter 2:9', 'Rom.8.1-Rom.8.4 Rom.8.28 1Pet.2.9'],
    ['Juan 3:16 y 18', 'John.3.16 John.3.18'],
    ['Salmo 23', 'Ps.23'],
    ['Lee el salmo 23.', 'Ps.23'],
    ['Job 2', 'Job.2'],
    ['Is 53:5', 'Isa.53.5'],
    ['Isaiah 9:2–7; 53', 'Isa.9.2-Isa.9.7 Isa.53'],
    ['Isaiah 9:2–7; 11', 'Isa.9.2-Isa.9.7 Isa.11'],
    ['Jn 3,16', 'John.3.16'],
    ['Psalms 1,2', 'Ps.1 Ps.2'],
    ['Luke 1:5-2:20', 'Luke.1.5-Luke.2.20'],
    ['Genesis 50 – Exodus 2', 'Gen.50 Exod.1-Exod.2'],
    ['John 3:34ff', 'John.3.34-John.3.36'],
    ['John 3:16. 5 things follow.', 'John.3.16'],
    ['John 3:16 and 3 others', 'John.3.16'],
    ['Joel 4:1', 'Joel.4.1'],
    ['Sirach 2:1', 'Sir.2.1'],
  ])('“%s” is found', (text, osis) => expect(osisIn(foundIn(text, language))).toBe(osis));

  test.each([
    'I am 3',
    'He is 5',
    'job 2',
    'Is 5 enough?',
    'Song 2',
    'I met Mark 5 years ago',
    'She called John. 3 of us came.',
    'Mark 17',
    'The book of Ruth',
  ])('“%s” is not', (text) => expect(foundIn(text, language)).toEqual([]));

  test('every book’s label and OSIS read back as the same verses', () => {
    for (const { osis: book } of BOOKS) {
      const last = usualVerseCounts(book).length;
      const ends = [placeOf(1, 1), placeOf(1, 999), placeOf(last, 3), placeOf(last, 999)];
      for (const span of ends.map((to) => ({ book, from: placeOf(1, 1), to }))) {
        const label = labelOf(span, { language });
        expect(foundIn(label, language).map((each) => labelOf(each, { language }))).toEqual([label]);
        expect(readReferences(osisOf(span), language)).toEqual([span]);
      }
    }
  });
});

test.each([
  ['ruth', 'Ruth.1-Ruth.4'],
  ['jn 3:16', 'John.3.16'],
  ['2 John, 3 John, Jude', '2John.1 3John.1 Jude.1'],
  ['Genesis 1; Nowhere 2', undefined],
  ['John 3:18-16', undefined],
])('typed on purpose, “%s” is %s', (typed, osis) => expect(osisIn(readReferences(typed, 'en'))).toBe(osis));

describe('in a lesson’s HTML', () => {
  function search(bodyHtml, isReadingPlan = false) {
    const { body, readings } = findLessonReferences({ bodyHtml, texts: [], language: 'en', isReadingPlan });
    const cut = (links) => links.map(({ from, to }) => bodyHtml.slice(from, to));
    return { links: cut(body), readings: cut(readings) };
  }

  test.each([
    ['<p>😀 Faith &amp; love: John&nbsp;3:16 &lt;3</p>', ['John&nbsp;3:16']],
    ['<p><strong>See John</strong> 3:16</p>', ['John', ' 3:16']],
    ['<p>John 3:16<sup>2</sup></p>', ['John 3:16']],
    ['<p>Mark</p><p>3 things</p><table><tbody><tr><td>John</td><td>3</td></tr></tbody></table>', []],
    ['<p><a href="https://example.org">John 3:16</a><img alt="Psalm 23" src="x" /></p>', []],
  ])('%s', (bodyHtml, links) => expect(search(bodyHtml).links).toEqual(links));

  test('only a plan shows a paragraph of references in full', () => {
    const bodyHtml = '<p>Read Mark 1:1–8.</p><p>Compare Luke 3.</p><ul><li>Psalm 2</li></ul><h2>Psalm 1</h2>';
    expect(search(bodyHtml).readings).toEqual([]);
    expect(search(bodyHtml, true)).toEqual({
      readings: ['<p>Read Mark 1:1–8.</p>', '<h2>Psalm 1</h2>'],
      links: ['Luke 3', 'Psalm 2'],
    });
  });
});

test.each([
  ['Day 1 John 1', 'John.1'],
  ['Day 2: 1 John 1', '1John.1'],
  ['1 John 2', '1John.2'],
  ['1. John 2', 'John.2'],
  ['2\tJohn 2\tPsalm 2', 'John.2 Ps.2'],
  ['Genesis 1\tMatthew 1', 'Gen.1 Matt.1'],
  ['3,"Genesis 1-3, Psalm 1"', 'Gen.1-Gen.3 Ps.1'],
  ['• Monday, Mar 1 – Mark 1:1–8', 'Mark.1.1-Mark.1.8'],
  ['Mar 1:1', 'Mark.1.1'],
  ['2027-01-05 Génesis 1 y 2', 'Gen.1 Gen.2'],
  ['5 de enero: Abdías', 'Obad.1'],
])('in a pasted list, “%s” is %s', (list, osis) =>
  expect(readReadingList({ list, language: 'en' }).map(osisIn)).toEqual([osis]),
);
