import type { userData as english } from '../en/userData';

export const userData: typeof english = {
  userData: {
    failure: {
      failed: 'Impossible d’enregistrer. Rien n’a été modifié.',
      notLoaded:
        'Votre stock ou vos notes n’ont pas pu être chargés. Rien n’a été modifié.',
      storageFull:
        'Le stockage du téléphone est plein\u00a0: rien n’a été enregistré. Libérez de l’espace et réessayez.',
      stockLimitReached:
        'Votre stock a atteint la limite de {{stockLimit, number}} bières. Retirez-en une pour en ajouter une autre.',
      stockTooLarge:
        'Votre stock ne peut plus contenir de texte. Retirez une bière ou raccourcissez sa fiche.',
      noteLimitReached:
        'Mes bières a atteint la limite de {{noteLimit, number}} bières dégustées, annotées ou favorites. Rien n’a été modifié. Supprimez une de vos bières, ou effacez vos avis sur une bière du catalogue.',
      partlySaved:
        'La modification n’a été enregistrée qu’en partie. Réessayez pour la terminer.',
    },
    readFailed: 'Rien n’a été modifié ni perdu.',
    newerFormat:
      'Ces données viennent d’une version plus récente de Hopshelf. Mettez l’app à jour pour les ouvrir.',
    unreadable:
      'Certaines données sont illisibles. Une copie est conservée sur ce téléphone.',
  },
};
