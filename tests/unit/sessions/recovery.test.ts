import { pauseOpenSession } from '@/logic/sessions/open-session';
import {
  extendOpenSession,
  getRecoverableSeconds,
  pauseAtCheckpoint,
  updateCheckpoint,
} from '@/logic/sessions/recovery';
import { getActiveSeconds } from '@/logic/sessions/timer';
import { MINUTE_MS } from '../../support/durations';
import { createBook, createLibrary, NOW } from '../../support/library';
import { createPausedSession } from '../../support/sessions';

/** Its session has run for the 10 minutes before its checkpoint at `NOW`. */
const RUNNING_LIBRARY = createLibrary({
  books: [createBook()],
  sessions: [
    createPausedSession({ state: 'running', activeSeconds: 0, resumedAt: NOW - 10 * MINUTE_MS }),
  ],
  checkpoint: { sessionId: 'open', checkpointAt: NOW },
});
const PAUSED_LIBRARY = createLibrary({ books: [createBook()], sessions: [createPausedSession()] });

test('updateCheckpoint records the time', () => {
  const library = updateCheckpoint(RUNNING_LIBRARY, NOW + 15_000);

  expect(library.checkpoint).toEqual({ sessionId: 'open', checkpointAt: NOW + 15_000 });
});

test('updateCheckpoint keeps the identity of the sessions table', () => {
  const library = updateCheckpoint(RUNNING_LIBRARY, NOW + 15_000);

  expect(library.sessions).toBe(RUNNING_LIBRARY.sessions);
});

test('updateCheckpoint does nothing for a paused session', () => {
  expect(updateCheckpoint(PAUSED_LIBRARY, NOW)).toBe(PAUSED_LIBRARY);
});

test('updateCheckpoint keeps the timer counting after the clock is set back an hour', () => {
  const [session] = updateCheckpoint(RUNNING_LIBRARY, NOW - 60 * MINUTE_MS).sessions;

  expect(getActiveSeconds(session, NOW - 55 * MINUTE_MS)).toBe(900);
});

test('pauseOpenSession keeps the time up to the checkpoint after the clock is set back', () => {
  const { sessions } = pauseOpenSession(RUNNING_LIBRARY, NOW - 60 * MINUTE_MS);

  expect(sessions).toMatchObject([{ activeSeconds: 600 }]);
});

test('pauseAtCheckpoint pauses at the checkpoint and clears it', () => {
  expect(pauseAtCheckpoint(RUNNING_LIBRARY)).toMatchObject({
    sessions: [{ state: 'paused', activeSeconds: 600, resumedAt: null }],
    checkpoint: null,
  });
});

test.each([
  ['no checkpoint', null],
  ['the checkpoint of another session', { sessionId: 'other', checkpointAt: NOW }],
])('pauseAtCheckpoint with %s pauses at resumedAt', (_title, checkpoint) => {
  const { sessions } = pauseAtCheckpoint({ ...RUNNING_LIBRARY, checkpoint });

  expect(sessions).toMatchObject([{ state: 'paused', activeSeconds: 0 }]);
});

test.each([
  [-MINUTE_MS, 0],
  [59_999, 0],
  [60_000, 60],
  [35 * MINUTE_MS, 2100],
])('getRecoverableSeconds %i ms after the checkpoint is %i', (gapMs, expectedSeconds) => {
  expect(getRecoverableSeconds(RUNNING_LIBRARY, NOW + gapMs)).toBe(expectedSeconds);
});

test('getRecoverableSeconds is 0 for a session paused before the kill', () => {
  expect(getRecoverableSeconds(PAUSED_LIBRARY, NOW + 35 * MINUTE_MS)).toBe(0);
});

test('extendOpenSession adds to activeSeconds and stays paused', () => {
  expect(extendOpenSession(PAUSED_LIBRARY, 2100).sessions).toMatchObject([
    { state: 'paused', activeSeconds: 2700 },
  ]);
});
