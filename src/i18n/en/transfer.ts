export const transfer = {
  transfer: {
    title: 'Your data',
    backup: {
      action: 'Save a backup',
      neverSaved:
        'No backup yet. Your stock and notes exist only on this phone.',
      lastSaved:
        'Last saved {{date}}. Your stock and notes exist only on this phone.',
      saved: 'Backup saved',
    },
    spreadsheet: {
      action: 'Export a spreadsheet',
      caption: 'Your stock and tasted beers, as CSV.',
      saved: 'Spreadsheet saved',
    },
    preparing: 'Preparing the file… {{percent}}%',
    failure: {
      noData: 'Nothing to save yet. Add a beer first.',
      notLoaded:
        'Your stock or notes couldn’t be loaded, so no file was saved.',
      failed: 'Couldn’t save the file. Try again, or choose another folder.',
    },
    reminder: 'Time to save a backup',
    dismissReminder: 'Hide the backup reminder',
    dismissNotice: 'Dismiss this notice',
  },
  import: {
    title: 'Import',
    caption:
      'A backup, an Untappd or CellarHQ export, or a spreadsheet saved as CSV.',
    working: {
      read: 'Reading your file',
      write: 'Importing your beers',
      undo: 'Undoing the import',
    },
    percent: '{{percent}}%',
    unnamedFile: 'Your file',
    formats: {
      backup: 'Hopshelf backup',
      untappdCheckins: 'Untappd check-ins',
      untappdList: 'Untappd list',
      cellarHq: 'CellarHQ export',
      spreadsheet: 'Spreadsheet',
    },
    rowCount_one: '{{count, number}} row',
    rowCount_other: '{{count, number}} rows',
    counts: {
      newCount_one: 'New',
      newCount_other: 'New',
      updatedCount_one: 'Updated',
      updatedCount_other: 'Updated',
      unchangedCount_one: 'Already here',
      unchangedCount_other: 'Already here',
      skippedCount_one: 'Skipped',
      skippedCount_other: 'Skipped',
    },
    checkThese: 'Check these',
    showAll: 'Show all {{total, number}}',
    ignoredColumns: 'Columns not imported',
    noQuantity: {
      title: 'No column of quantities',
      caption:
        'Each beer added to your stock will count as 1. If the file has quantities, call their column “Quantity”.',
    },
    recovery: {
      title: 'This backup has unreadable data',
      caption:
        'It can’t be shown as beers. A copy will be kept on this phone and in your next backups.',
      confirm: 'Keep a copy',
      imported: 'A copy was kept',
    },
    problems: {
      missingName: 'Row {{row}} has no beer name',
      totalRow: 'Row {{row}} looks like a total',
      invalidQuantity: 'Row {{row}}: “{{value}}” is not a quantity',
      misalignedRow:
        'Row {{row}}: “{{value}}” doesn’t line up with the columns',
      foreignRow: 'Row {{row}} is outside the table',
      laterRecord: '“{{value}}” has changed since this backup',
      duplicateBeer: '“{{value}}” is already here, added separately',
      invalidRecord: 'Record {{row}} of the backup is damaged',
      invalidValue: 'Row {{row}}: “{{value}}” can’t be read as “{{column}}”',
      valueWithoutStock:
        'Row {{row}}: “{{column}}” applies only to a beer in stock',
      textCut: 'Row {{row}}: “{{column}}” is too long',
      quantityCapped: 'Row {{row}}: this beer adds up to {{value}}',
      ratingScale: 'Row {{row}}: “{{value}}” is not a rating out of 5',
      abvFractions: 'Row {{row}}: “{{value}}” looks like a fraction',
    },
    effects: {
      skipped: 'It will be skipped.',
      foreignRow: 'It will be skipped. A second table needs a file of its own.',
      laterRecord: 'Your latest changes will be kept.',
      duplicateBeer: 'You will have it twice.',
      valueLeftOut: 'The beer will be imported without this value.',
      textCut: 'It will be cut to {{limit, number}} characters.',
      quantityCapped: 'It will be imported with {{limit, number}}.',
      ratingScale: 'The whole “{{column}}” column will be left out.',
      abvFractions: 'In “{{column}}”, 0.065 will be read as 6.5%.',
    },
    dates: {
      question: 'Which date is {{value}}?',
      explanation: 'The dates in “{{column}}” can be read both ways.',
      reading: '{{value}} is {{date}}',
      dayFirst: 'Day first',
      monthFirst: 'Month first',
      confirm: 'Continue',
    },
    newInStock: 'New in My stock',
    firstBeers: 'How they will look',
    moreBeers_one: 'and {{count, number}} more',
    moreBeers_other: 'and {{count, number}} more',
    tasted: 'Tasted {{date}}',
    confirm_one: 'Import {{count, number}} beer',
    confirm_other: 'Import {{count, number}} beers',
    chooseAnother: 'Choose another file',
    nothing: {
      title: 'Nothing to import',
      alreadyHere: 'The beers in this file are already here.',
      noBeers: 'This file has no beer that can be read.',
    },
    result: {
      title_one: '{{count, number}} beer imported',
      title_other: '{{count, number}} beers imported',
      nothingChanged: 'Nothing you had was changed.',
      updated_one: '{{count, number}} beer you had was updated.',
      updated_other: '{{count, number}} beers you had were updated.',
      openStock: 'Open My stock',
      openMyBeers: 'Open My beers',
      undo: 'Undo import',
      undone: 'Import undone',
    },
    failure: {
      write: 'The import didn’t finish',
      undo: 'The undo didn’t finish',
      undoAdvice:
        'Some imported beers may still be here. Try again to remove them.',
      writeAdvice:
        'Your beers are safe. Try again to finish: nothing will be added twice.',
      storageFull:
        'Your phone’s storage is full. Your beers are safe: free up some space, then try again.',
    },
    refusals: {
      emptyFile: {
        title: 'This file is empty',
        message: 'It has no beers to import.',
      },
      fileTooLarge: {
        title: 'This file is too large',
        message:
          'The limit is {{maxMegabytes, number}} MB. Split it into smaller files.',
      },
      tooManyRows: {
        title: 'This file has too many rows',
        message:
          'The limit is {{maxRowCount, number}} rows. Split it into smaller files.',
      },
      notUtf8: {
        title: 'Save this file as CSV first',
        message:
          'It is an Excel workbook or another file that isn’t UTF-8 text. In your spreadsheet app, save it as “CSV UTF-8”.',
      },
      noNameColumn: {
        title: 'No column of beer names',
        message: 'Call one column “Name” or “Beer”. Headers found: {{headers}}',
      },
      unbalancedQuote: {
        title: 'A quotation mark isn’t closed',
        message:
          'Fix row {{rowNumber}}, or save the file again from your spreadsheet app.',
      },
      unreadableJson: {
        title: 'This file isn’t recognized',
        message:
          'This JSON is neither a Hopshelf backup nor a complete Untappd export.',
      },
      damagedBackup: {
        title: 'This backup is damaged',
        message:
          'It may not have been copied in full. Try another copy or an earlier backup.',
      },
      newerBackup: {
        title: 'Update Hopshelf first',
        message: 'This backup comes from a newer version of the app.',
      },
      stockLimit: {
        title: 'Too many beers for your stock',
        message:
          'It would hold {{count, number}} beers, and the limit is {{maxCount, number}}. Remove some from your stock or from the file.',
      },
      noteLimit: {
        title: 'Too many tasted beers',
        message:
          'You would have {{count, number}} tasted, noted or favorite beers, and the limit is {{maxCount, number}}. Remove some rows from the file.',
      },
      stockSizeLimit: {
        title: 'Too much text for your stock',
        message: 'Import fewer beers, or shorten their names and details.',
      },
      readFailed: {
        title: 'Couldn’t open this file',
        message: 'If it is in the cloud, download it to your phone first.',
      },
      userDataNotLoaded: {
        title: 'Couldn’t load your stock or notes',
        message:
          'An import needs them to avoid duplicates. My stock and My beers show what to do.',
      },
    },
    nothingChanged: 'Nothing was changed.',
  },
};
