import * as fc from 'fast-check';

import version1Data from '../fixtures/storageVersion1Notes.json';
import { createFixtureStorage } from '../support/fixtureStorage';
import { checkProperty } from './properties';
import { commandArbitrary, runCommand, startSession } from './userDataCommands';
import {
  CURRENT_DATE,
  EMPTY_MODEL,
  isCustomId,
  MIGRATED_MODEL,
} from './userDataModel';

function mapEntries(store, mapEntry) {
  return Object.fromEntries(
    [...store.getState().entries].map(([id, entry]) => [id, mapEntry(entry)]),
  );
}

function getUserData({ stockStore, noteStore }) {
  return {
    stock: mapEntries(stockStore, entry => ({
      name: entry.beerName,
      quantity: entry.quantity,
      location: entry.location,
      lastConsumedDate: entry.lastConsumedDate,
    })),
    notes: mapEntries(noteStore, note => ({
      customName: isCustomId(note.beerId) ? note.beer.name : undefined,
      isFavorite: note.isFavorite,
      rating: note.rating,
      tastedDate: note.tastedDate,
      text: note.text,
    })),
  };
}

/** Calls `check` after each command of each random sequence and a relaunch. */
function checkEachCommand(check, runCount, fixture = {}, model = EMPTY_MODEL) {
  const commandsArbitrary = fc.array(commandArbitrary, {
    maxLength: 40,
    size: 'max',
  });
  return checkProperty(
    fc.asyncProperty(commandsArbitrary, async commands => {
      const session = await startSession(createFixtureStorage(fixture), model);
      for (const command of [...commands, ['relaunchSession']]) {
        await runCommand(session, command);
        check(session);
      }
    }),
    runCount,
  );
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${CURRENT_DATE}T12:00`) });
});

describe('user data under failed writes, kills and relaunches', () => {
  test.each([
    ['a fresh install', {}, EMPTY_MODEL],
    ['format version 1', version1Data, MIGRATED_MODEL],
  ])(
    'holds every confirmed change and no failed one, starting from %s',
    async (_description, fixture, initialModel) => {
      await checkEachCommand(
        ({ app, model }) => expect(getUserData(app)).toEqual(model),
        120,
        fixture,
        initialModel,
      );
    },
  );

  test('reports a failure when a write fails, and only then', async () => {
    await checkEachCommand(({ misreportedActions }) => {
      expect(misreportedActions).toEqual([]);
    }, 40);
  });

  test('never shows a status that disagrees with the quantity', async () => {
    await checkEachCommand(({ shownEntries }) => {
      const invalidEntries = [...shownEntries].filter(
        ({ status, quantity }) => status !== (quantity ? 'on_tap' : 'empty'),
      );

      expect(invalidEntries).toEqual([]);
    }, 40);
  });

  test('is never written by catalog code', async () => {
    await checkEachCommand(({ keysWrittenByCatalog }) => {
      expect(
        keysWrittenByCatalog.filter(key => !key.startsWith('hopshelf:cache:')),
      ).toEqual([]);
    }, 40);
  });
});
