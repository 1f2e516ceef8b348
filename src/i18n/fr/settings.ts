import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  settings: {
    theme: 'Thème',
    themes: {
      system: 'Système',
      light: 'Clair',
      dark: 'Sombre',
    },
    language: 'Langue',
    languages: {
      system: 'Système',
      en: 'English',
      fr: 'Français',
      es: 'Español',
    },
    saveFailed:
      'Impossible d’enregistrer ce réglage. Il durera jusqu’à la fermeture de l’app.',
    storage: 'Stockage',
    clearCache: 'Vider le cache',
    savedBeers_one:
      '{{count, number}} bière listée hors ligne, {{viewedBeerCount, number}} avec fiche complète. Votre stock reste intact.',
    savedBeers_other:
      '{{count, number}} bières listées hors ligne, {{viewedBeerCount, number}} avec fiche complète. Votre stock reste intact.',
    clearTitle: 'Vider le cache\u00a0?',
    clearMessage:
      'Les bières et les images enregistrées seront supprimées de ce téléphone. Votre stock, vos notes et vos réglages sont conservés.',
    clearConfirm: 'Vider',
    cacheCleared: 'Cache vidé',
    clearFailed: 'Impossible de vider le cache. Réessayez.',
    clearBlocked: 'Indisponible tant que votre stock n’est pas chargé.',
  },
  about: {
    title: 'À propos',
    privacyTitle: 'Aucune donnée collectée',
    privacyText:
      'Ni publicité, ni compte, ni suivi. L’app ne contacte que le fournisseur du catalogue et son hébergeur d’images. Votre stock et vos notes ne sont envoyés nulle part et sont exclus des sauvegardes du téléphone. Une sauvegarde ou un tableau n’existe que là où vous l’enregistrez.',
    dataTitle: 'Données des bières',
    dataText:
      'Brew Buddy (brewbuddy.dev). Une référence sur les styles et les brasseries, pas le stock d’un magasin.',
    sourceTitle: 'Logiciel libre',
    sourceText:
      'Licence MIT. Polices\u00a0: Fraunces et Figtree (SIL Open Font License). Icônes\u00a0: Lucide (licence ISC).',
    versionTitle: 'Version',
  },
};
