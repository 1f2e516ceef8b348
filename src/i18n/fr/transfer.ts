import type { transfer as english } from '../en/transfer';

export const transfer: typeof english = {
  transfer: {
    title: 'Vos données',
    backup: {
      action: 'Faire une sauvegarde',
      neverSaved:
        'Aucune sauvegarde. Votre stock et vos notes n’existent que sur ce téléphone.',
      lastSaved:
        'Dernière sauvegarde le {{date}}. Votre stock et vos notes n’existent que sur ce téléphone.',
      saved: 'Sauvegarde enregistrée',
    },
    spreadsheet: {
      action: 'Exporter un tableau',
      caption: 'Votre stock et vos bières dégustées, en CSV.',
      saved: 'Tableau enregistré',
    },
    preparing: 'Préparation du fichier… {{percent}}\u00a0%',
    failure: {
      noData: 'Rien à enregistrer. Ajoutez d’abord une bière.',
      notLoaded:
        'Votre stock ou vos notes n’ont pas pu être chargés. Aucun fichier n’a été enregistré.',
      failed:
        'Impossible d’enregistrer le fichier. Réessayez ou choisissez un autre dossier.',
    },
    reminder: 'Faites une sauvegarde',
    dismissReminder: 'Masquer le rappel de sauvegarde',
    dismissNotice: 'Fermer cet avis',
  },
  import: {
    title: 'Importer',
    caption:
      'Une sauvegarde, un export Untappd ou CellarHQ, ou un tableau enregistré en CSV.',
    working: {
      read: 'Lecture du fichier',
      write: 'Import de vos bières',
      undo: 'Annulation de l’import',
    },
    percent: '{{percent}}\u00a0%',
    unnamedFile: 'Votre fichier',
    formats: {
      backup: 'Sauvegarde Hopshelf',
      untappdCheckins: 'Check-ins Untappd',
      untappdList: 'Liste Untappd',
      cellarHq: 'Export CellarHQ',
      spreadsheet: 'Tableau',
    },
    rowCount_one: '{{count, number}} ligne',
    rowCount_other: '{{count, number}} lignes',
    counts: {
      newCount_one: 'Nouvelle',
      newCount_other: 'Nouvelles',
      updatedCount_one: 'Mise à jour',
      updatedCount_other: 'Mises à jour',
      unchangedCount_one: 'Déjà là',
      unchangedCount_other: 'Déjà là',
      skippedCount_one: 'Ignorée',
      skippedCount_other: 'Ignorées',
    },
    checkThese: 'À vérifier',
    showAll: 'Tout afficher ({{total, number}})',
    ignoredColumns: 'Colonnes non importées',
    noQuantity: {
      title: 'Aucune colonne de quantités',
      caption:
        'Chaque bière ajoutée au stock comptera pour 1. Si le fichier contient des quantités, nommez leur colonne «\u00a0Quantité\u00a0».',
    },
    recovery: {
      title: 'Cette sauvegarde contient des données illisibles',
      caption:
        'Elles ne peuvent pas être affichées. Une copie sera conservée sur ce téléphone et dans vos prochaines sauvegardes.',
      confirm: 'Conserver une copie',
      imported: 'Copie conservée',
    },
    problems: {
      missingName: 'La ligne {{row}} n’a pas de nom de bière',
      totalRow: 'La ligne {{row}} ressemble à un total',
      invalidQuantity:
        'Ligne {{row}}\u00a0: «\u00a0{{value}}\u00a0» n’est pas une quantité',
      misalignedRow:
        'Ligne {{row}}\u00a0: «\u00a0{{value}}\u00a0» est décalée par rapport aux colonnes',
      foreignRow: 'La ligne {{row}} est hors du tableau',
      laterRecord: '«\u00a0{{value}}\u00a0» a changé depuis cette sauvegarde',
      duplicateBeer: '«\u00a0{{value}}\u00a0» est déjà là, ajoutée séparément',
      invalidRecord: 'L’élément {{row}} de la sauvegarde est endommagé',
      invalidValue:
        'Ligne {{row}}\u00a0: «\u00a0{{value}}\u00a0» n’est pas valide pour «\u00a0{{column}}\u00a0»',
      valueWithoutStock:
        'Ligne {{row}}\u00a0: «\u00a0{{column}}\u00a0» ne vaut que pour une bière en stock',
      textCut:
        'Ligne {{row}}\u00a0: le texte de «\u00a0{{column}}\u00a0» est trop long',
      quantityCapped:
        'Ligne {{row}}\u00a0: le total de cette bière atteint {{value}}',
      ratingScale:
        'Ligne {{row}}\u00a0: «\u00a0{{value}}\u00a0» n’est pas une note sur 5',
      abvFractions:
        'Ligne {{row}}\u00a0: «\u00a0{{value}}\u00a0» ressemble à une fraction',
    },
    effects: {
      skipped: 'Cette ligne sera ignorée.',
      foreignRow:
        'Elle sera ignorée. Un deuxième tableau doit avoir son propre fichier.',
      laterRecord: 'Vos dernières modifications seront conservées.',
      duplicateBeer: 'Vous l’aurez en double.',
      valueLeftOut: 'La bière sera importée sans cette valeur.',
      textCut: 'Il sera coupé à {{limit, number}} caractères.',
      quantityCapped: 'La quantité sera ramenée à {{limit, number}}.',
      ratingScale: 'Toute la colonne «\u00a0{{column}}\u00a0» sera ignorée.',
      abvFractions:
        'Dans «\u00a0{{column}}\u00a0», 0,065 sera lu comme 6,5\u00a0%.',
    },
    dates: {
      question: 'Comment lire {{value}}\u00a0?',
      explanation:
        'Les dates de «\u00a0{{column}}\u00a0» peuvent se lire dans les deux sens.',
      reading: '{{value}} est lu comme le {{date}}',
      dayFirst: 'Le jour d’abord',
      monthFirst: 'Le mois d’abord',
      confirm: 'Continuer',
    },
    newInStock: 'Nouveau dans Mon stock',
    firstBeers: 'Aperçu des bières',
    moreBeers_one: 'et {{count, number}} autre',
    moreBeers_other: 'et {{count, number}} autres',
    tasted: 'Dégustée le {{date}}',
    confirm_one: 'Importer {{count, number}} bière',
    confirm_other: 'Importer {{count, number}} bières',
    chooseAnother: 'Choisir un autre fichier',
    nothing: {
      title: 'Rien à importer',
      alreadyHere: 'Les bières de ce fichier sont déjà là.',
      noBeers: 'Ce fichier ne contient aucune bière lisible.',
    },
    result: {
      title_one: '{{count, number}} bière importée',
      title_other: '{{count, number}} bières importées',
      nothingChanged: 'Ce que vous aviez n’a pas changé.',
      updated_one: '{{count, number}} de vos bières a été mise à jour.',
      updated_other: '{{count, number}} de vos bières ont été mises à jour.',
      openStock: 'Ouvrir Mon stock',
      openMyBeers: 'Ouvrir Mes bières',
      undo: 'Annuler l’import',
      undone: 'Import annulé',
    },
    failure: {
      write: 'L’import n’a pas abouti',
      undo: 'L’annulation n’a pas abouti',
      undoAdvice:
        'Des bières importées sont peut-être encore là. Réessayez pour les retirer.',
      writeAdvice:
        'Vos bières sont intactes. Réessayez pour terminer\u00a0: rien ne sera ajouté en double.',
      storageFull:
        'Le stockage du téléphone est plein. Vos bières sont intactes\u00a0: libérez de l’espace, puis réessayez.',
    },
    refusals: {
      emptyFile: {
        title: 'Ce fichier est vide',
        message: 'Il ne contient aucune bière à importer.',
      },
      fileTooLarge: {
        title: 'Ce fichier est trop gros',
        message:
          'La limite est de {{maxMegabytes, number}}\u00a0Mo. Découpez-le en plusieurs fichiers.',
      },
      tooManyRows: {
        title: 'Ce fichier a trop de lignes',
        message:
          'La limite est de {{maxRowCount, number}} lignes. Découpez-le en plusieurs fichiers.',
      },
      notUtf8: {
        title: 'Enregistrez-le d’abord en CSV',
        message:
          'C’est un classeur Excel ou un autre fichier qui n’est pas du texte UTF-8. Dans votre tableur, enregistrez-le au format «\u00a0CSV UTF-8\u00a0».',
      },
      noNameColumn: {
        title: 'Aucune colonne de noms de bière',
        message:
          'Nommez une colonne «\u00a0Nom\u00a0» ou «\u00a0Bière\u00a0». En-têtes trouvés\u00a0: {{headers}}',
      },
      unbalancedQuote: {
        title: 'Un guillemet n’est pas fermé',
        message:
          'Corrigez la ligne {{rowNumber}} ou réenregistrez le fichier depuis votre tableur.',
      },
      unreadableJson: {
        title: 'Fichier non reconnu',
        message:
          'Ce JSON n’est ni une sauvegarde Hopshelf ni un export Untappd complet.',
      },
      damagedBackup: {
        title: 'Cette sauvegarde est endommagée',
        message:
          'Sa copie est peut-être incomplète. Essayez une autre copie ou une sauvegarde plus ancienne.',
      },
      newerBackup: {
        title: 'Mettez d’abord Hopshelf à jour',
        message: 'Cette sauvegarde vient d’une version plus récente de l’app.',
      },
      stockLimit: {
        title: 'Trop de bières pour votre stock',
        message:
          'Il en compterait {{count, number}}, pour une limite de {{maxCount, number}}. Retirez-en du stock ou du fichier.',
      },
      noteLimit: {
        title: 'Trop de bières dégustées',
        message:
          'Vous auriez {{count, number}} bières dégustées, annotées ou favorites, pour une limite de {{maxCount, number}}. Retirez des lignes du fichier.',
      },
      stockSizeLimit: {
        title: 'Trop de texte pour votre stock',
        message:
          'Importez moins de bières, ou raccourcissez leurs noms et leurs fiches.',
      },
      readFailed: {
        title: 'Impossible d’ouvrir ce fichier',
        message:
          'S’il est dans le cloud, téléchargez-le d’abord sur le téléphone.',
      },
      userDataNotLoaded: {
        title: 'Stock ou notes non chargés',
        message:
          'L’import en a besoin pour éviter les doublons. Mon stock et Mes bières indiquent quoi faire.',
      },
    },
    nothingChanged: 'Rien n’a été modifié.',
  },
};
