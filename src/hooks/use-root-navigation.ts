import { NavigationContainerRefContext } from '@react-navigation/native';
import type { NavigationContainerRef, ParamListBase } from '@react-navigation/native';
import { useContext } from 'react';

export type RootNavigation = NavigationContainerRef<ParamListBase>;

export function useRootNavigation(): RootNavigation {
  const navigation = useContext(NavigationContainerRefContext);
  if (!navigation) throw new Error('useRootNavigation requires a NavigationContainer ancestor');
  return navigation;
}
