import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';

/** Reads a field as one item, and a missing value as "not available". */
export function useFieldAccessibility(
  label: string,
  value: string | null,
): ViewProps {
  const { t } = useTranslation();
  return {
    accessible: true,
    role: 'group',
    'aria-label': `${label}, ${value ?? t('common.notAvailable')}`,
  };
}
