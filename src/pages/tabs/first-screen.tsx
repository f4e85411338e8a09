import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useLocalState } from '@/shared/settings/app/use-local-state';

export function FirstScreen(): ReactElement {
  return <Redirect href={useLocalState.getState().setupCompleted ? '/practice' : '/setup'} />;
}
