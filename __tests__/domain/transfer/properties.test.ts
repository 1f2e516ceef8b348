import * as fc from 'fast-check';

import { serializeBackup } from '../../../src/domain/transfer/backup';
import { serializeSpreadsheet } from '../../../src/domain/transfer/spreadsheetExport';
import {
  NOTE_FORMAT,
  parseRecord,
  STOCK_FORMAT,
} from '../../../src/domain/userData/recordFormats';
import { checkProperty } from '../../faults/properties';
import {
  applyPlan,
  getBeerValues,
  getPlannedRecords,
  getRefusal,
  importValues,
  joinRecords,
  planContent,
} from '../../support/transfer';
import { anyContent, untidyCsv, userRecords } from './arbitraries';

const sortById = records =>
  [...records].sort((left, right) => left.beerId.localeCompare(right.beerId));

describe('transfer properties', () => {
  test('backup then restore is the identity', async () => {
    const copies = fc.array(
      fc.record({ name: fc.string(), value: fc.string({ unit: 'binary' }) }),
    );

    await checkProperty(
      fc.asyncProperty(userRecords, copies, async (records, recoveryCopies) => {
        const plan = await planContent(
          await serializeBackup({ ...records, recoveryCopies }),
        );

        const { entries, notes } = getPlannedRecords(plan);
        expect({ entries, notes: sortById(notes) }).toEqual(records);
        expect(plan.recoveryCopies).toEqual(recoveryCopies);
      }),
      200,
    );
  });

  test('export then import keeps every value', async () => {
    await checkProperty(
      fc.asyncProperty(
        userRecords,
        fc.constantFrom('en', 'fr', 'es'),
        async (records, locale) => {
          const userBeers = joinRecords(records);

          const values = await importValues(
            await serializeSpreadsheet(userBeers, locale),
          );

          expect(values).toEqual(userBeers.map(getBeerValues));
        },
      ),
      300,
    );
  });

  test('a second import changes nothing', async () => {
    await checkProperty(
      fc.asyncProperty(untidyCsv, userRecords, async (text, records) => {
        const userBeers = joinRecords(records);
        const firstPlan = await planContent(text, userBeers);

        const secondPlan = await planContent(
          text,
          applyPlan(firstPlan, userBeers),
        );

        expect(getPlannedRecords(secondPlan)).toEqual({
          entries: [],
          notes: [],
        });
      }),
      200,
    );
  });

  test('every planned record passes its storage schema unchanged', async () => {
    await checkProperty(
      fc.asyncProperty(untidyCsv, async text => {
        const { entries, notes } = getPlannedRecords(await planContent(text));

        expect(entries.map(entry => parseRecord(STOCK_FORMAT, entry))).toEqual(
          entries,
        );
        expect(notes.map(note => parseRecord(NOTE_FORMAT, note))).toEqual(
          notes,
        );
      }),
      200,
    );
  });

  test('any content gives a plan or a refusal, and no other error', async () => {
    await checkProperty(
      fc.asyncProperty(anyContent, async content => {
        const hasResult = getRefusal(content).then(() => true);

        await expect(hasResult).resolves.toBe(true);
      }),
      1000,
    );
  });
});
