import * as fc from 'fast-check';

import { checkProperty } from './properties';
import { commandArbitrary, runCommand, startSession } from './userDataCommands';

function mapEntries(store, mapEntry) {
  return Object.fromEntries(
    [...store.getState().entries].map(([id, entry]) => [id, mapEntry(entry)]),
  );
}

function getUserData({ stockStore, noteStore }) {
  return {
    stock: mapEntries(stockStore, ({ beerName, quantity }) => ({
      name: beerName,
      quantity,
    })),
    notes: mapEntries(noteStore, ({ isFavorite, rating, text }) => ({
      isFavorite,
      rating,
      text,
    })),
  };
}

/** Calls `check` after each command of each random sequence and a relaunch. */
function checkEachCommand(check, runCount) {
  const commandsArbitrary = fc.array(commandArbitrary, {
    maxLength: 40,
    size: 'max',
  });
  return checkProperty(
    fc.asyncProperty(commandsArbitrary, async commands => {
      const session = await startSession();
      for (const command of [...commands, ['relaunch']]) {
        await runCommand(session, command);
        check(session);
      }
    }),
    runCount,
  );
}

describe('user data under failed writes and relaunches', () => {
  test('holds every confirmed change and no failed one', async () => {
    await checkEachCommand(({ app, model: { stock, notes } }) => {
      expect(getUserData(app)).toEqual({ stock, notes });
    }, 200);
  });

  test('has a status that agrees with each quantity', async () => {
    await checkEachCommand(({ app }) => {
      const invalidEntries = [
        ...app.stockStore.getState().entries.values(),
      ].filter(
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
