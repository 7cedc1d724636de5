import {
  createPastSessionDraft,
  createSessionEditDraft,
  validateSessionDraft,
} from '@/logic/sessions/session-form';
import { createBook } from '../../support/library';
import { createSessionAt } from '../../support/sessions';

const DRAFT = {
  id: 'new',
  localDate: '2027-01-07',
  minutesText: ' 1,440 ',
  startPageText: '40',
  endPageText: '300',
};
const MINUTES_ERRORS = { minutes: 'Enter the minutes as a whole number from 1 to 1,440.' };

test('validateSessionDraft accepts the maximum minutes and the last page', () => {
  expect(validateSessionDraft(DRAFT, createBook()).details).toEqual({
    id: 'new',
    bookId: 'Moon Harbor',
    localDate: '2027-01-07',
    minutes: 1440,
    startPage: 40,
    endPage: 300,
  });
});

test.each([
  [{ minutesText: '' }, MINUTES_ERRORS],
  [{ minutesText: '0' }, MINUTES_ERRORS],
  [{ minutesText: '1.5' }, MINUTES_ERRORS],
  [{ minutesText: '1441' }, MINUTES_ERRORS],
  [{ startPageText: '-1' }, { startPage: 'Enter the page as a whole number.' }],
  [{ endPageText: '39' }, { endPage: 'You started on page 40.' }],
  [{ endPageText: '301' }, { endPage: 'This book has 300 pages.' }],
])('validateSessionDraft rejects %j', (changes, errors) => {
  expect(validateSessionDraft({ ...DRAFT, ...changes }, createBook())).toEqual({
    details: null,
    errors,
  });
});

test('validateSessionDraft keeps the pages of a session beyond a lowered pageCount', () => {
  const session = createSessionAt('2027-01-07T08:00', { startPage: 220, endPage: 250 });
  const book = createBook({ pageCount: 200 });

  const { details } = validateSessionDraft(createSessionEditDraft(session), book, session);

  expect(details).toMatchObject({ startPage: 220, endPage: 250 });
});

test.each([
  [40, '40'],
  [300, '0'],
])('createPastSessionDraft on page %i of 300 starts from page %s', (currentPage, expectedText) => {
  const draft = createPastSessionDraft('new', createBook({ currentPage }), '2027-01-08');

  expect(draft.startPageText).toBe(expectedText);
});
