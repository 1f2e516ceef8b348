import type { userData as english } from '../en/userData';

export const userData: typeof english = {
  userData: {
    saveFailed: 'Impossible d’enregistrer. Rien n’a été modifié.',
    readFailed: 'Rien n’a été modifié ni perdu.',
    newerFormat:
      'Ces données viennent d’une version plus récente de Hopshelf. Mettez l’app à jour pour les ouvrir.',
    unreadable:
      'Certaines données sont illisibles. Une copie est conservée sur ce téléphone.',
  },
};
