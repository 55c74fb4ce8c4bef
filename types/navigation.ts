import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';

export type PatientTabName = 'Home' | 'Requests' | 'Appointments' | 'Health' | 'Messages';
export type CentreTabName = 'Inbox' | 'Calendar' | 'Messages' | 'CentreAccount';
export type TabName = PatientTabName | CentreTabName;

/** Route names and parameters. Each feature adds its own, from the `routes.ts` in its directory. */
export interface RootRoutes {
  PatientTabs: NavigatorScreenParams<Record<PatientTabName, undefined>> | undefined;
  CentreTabs: NavigatorScreenParams<Record<CentreTabName, undefined>> | undefined;
}

// React Navigation needs an implicit index signature, which only a type alias has.
export type RootParamList = { [Name in keyof RootRoutes]: RootRoutes[Name] };

export type ScreenProps<Name extends keyof RootRoutes> = StackScreenProps<RootParamList, Name>;

export type Screens = { [Name in keyof RootRoutes]?: ComponentType<ScreenProps<Name>> };

export interface Tab {
  component: ComponentType;
  /** A hook that returns the number on the tab's badge. Zero hides the badge. */
  useBadgeCount?: () => number;
}
