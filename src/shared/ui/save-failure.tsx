import type { ReactElement } from 'react';
import { useSettings } from '@/shared/settings/app/use-settings';
import { useTheme } from './theme';
import { Words } from './words';

export function SaveFailure(): ReactElement | null {
  const theme = useTheme();
  if (!useSettings(({ saveFailed }) => saveFailed)) return null;
  return (
    <Words kind="label" role="alert" style={{ color: theme.danger }}>
      {"Couldn't save setting"}
    </Words>
  );
}
