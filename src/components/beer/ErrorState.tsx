import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../ui/AppButton';
import type { IconComponent } from '../ui/Icon';
import { CloudOffIcon, RotateCwIcon } from '../ui/icons';
import { StateView } from './StateView';

type Props = {
  title: string;
  message: string;
  icon?: IconComponent;
  onRetry: () => void;
};

export function ErrorState({
  icon = CloudOffIcon,
  onRetry,
  ...textProps
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <StateView glassShape="tulip" icon={icon} {...textProps}>
      <AppButton
        label={t('common.retry')}
        icon={RotateCwIcon}
        onPress={onRetry}
      />
    </StateView>
  );
}
