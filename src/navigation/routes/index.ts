import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ArchiveFlowRoutes, ArchiveTabRoutes } from './archiveRoutes';
import type { CoreFlowRoutes, CoreTabRoutes } from './coreRoutes';
import type { DeviceFlowRoutes } from './deviceRoutes';
import type { ImportFlowRoutes } from './importRoutes';
import type { MessageFlowRoutes, MessageTabRoutes } from './messageRoutes';
import type { OrganizeFlowRoutes, OrganizeTabRoutes } from './organizeRoutes';
import type { TransferFlowRoutes, TransferTabRoutes } from './transferRoutes';

/** Screens that keep the tab bar. Every tab has its own stack of them. */
export type TabRoutes = CoreTabRoutes & OrganizeTabRoutes & ArchiveTabRoutes & MessageTabRoutes & TransferTabRoutes;

/** Screens that cover the tab bar. */
export type FlowRoutes = CoreFlowRoutes &
  OrganizeFlowRoutes &
  ArchiveFlowRoutes &
  MessageFlowRoutes &
  TransferFlowRoutes &
  ImportFlowRoutes &
  DeviceFlowRoutes;

/** The first screen of each tab. */
export const TAB_NAMES = ['Books', 'Contacts', 'Messages', 'Transfer', 'More'] as const;
export type TabName = (typeof TAB_NAMES)[number];

export type TabBarRoutes = Record<`${TabName}Tab`, NavigatorScreenParams<TabRoutes> | undefined>;

export type RootRoutes = FlowRoutes & { Tabs: NavigatorScreenParams<TabBarRoutes> | undefined };

export type AppRoutes = RootRoutes & TabRoutes;
