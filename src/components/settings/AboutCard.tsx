import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import packageJson from '../../../package.json';
import { GroupedCard } from '../ui/Card';
import { CodeIcon, DatabaseIcon, InfoIcon, ShieldCheckIcon } from '../ui/icons';
import { ListRow } from '../ui/ListRow';

export function AboutCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <GroupedCard>
      <ListRow
        icon={ShieldCheckIcon}
        title={t('about.privacyTitle')}
        caption={t('about.privacyText')}
      />
      <ListRow
        icon={DatabaseIcon}
        title={t('about.dataTitle')}
        caption={t('about.dataText')}
      />
      <ListRow
        icon={CodeIcon}
        title={t('about.sourceTitle')}
        caption={t('about.sourceText')}
      />
      <ListRow
        icon={InfoIcon}
        title={t('about.versionTitle')}
        caption={packageJson.version}
      />
    </GroupedCard>
  );
}
