import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { CodeList, EventType } from '../api/types';

export type OrderTab = 'open' | 'due' | 'overdue' | 'done';

/** Features open each other's screens by these names, and pass ids instead of records. */
export type RouteParams = {
  SignIn: undefined;
  PasswordReset: { email?: string };
  CodeConfirmation: { purpose: 'invitation' | 'reset'; email?: string };
  OrganisationSetup: undefined;

  Home: undefined;
  MenuSettings: undefined;
  Settings: undefined;
  Sync: undefined;
  Scan: undefined;
  /** Shows the photos of `parentId`, starting at `photoId`. */
  PhotoViewer: { parentId: string; photoId: string; isReadOnly: boolean };

  ObjectExplorer: undefined;
  ObjectDetail: { objectId: string };
  /** Edits `objectId`, or adds an object under `parentId`. */
  ObjectForm: { objectId?: string; parentId?: string };
  AffectedWork: { objectId: string };
  Import: undefined;

  Plans: undefined;
  /** The read-only view of a plan. */
  PlanDetail: { planId: string };
  /** Edits `planId`, or adds a plan to `objectId`. */
  PlanEditor: { planId?: string; objectId?: string };

  MyWork: undefined;
  WorkOrders: { tab: OrderTab } | undefined;
  OrderDetail: { orderId: string };
  OrderForm: { objectId?: string };

  /** The parameters preset the form. */
  EventEntry:
    | {
        objectId: string;
        workOrderId?: string;
        type?: EventType;
        description?: string;
        hasFollowUp?: boolean;
        /** The event replaces the rejection of this operation, and takes its id. */
        rejectedOperationId?: string;
      }
    | undefined;
  EventDetail: { eventId: string };
  /** Edits an event that the server rejected, and sends it again. */
  EventCorrection: { eventId: string };

  Reports: undefined;
  /** Opens a template or a starter report, or without either a new report. */
  ReportBuilder: { templateId?: string; starterKey?: string };

  CodeLists: { list: CodeList } | undefined;
  Presets: undefined;
  Users: undefined;
};

export type RouteName = keyof RouteParams;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;

/** The screens that one feature contributes to the navigator. */
export type FeatureScreens = { [Name in RouteName]?: ComponentType<ScreenProps<Name>> };

/** Inside a sheet's content only `navigate` and `goBack` exist, because it renders outside the stack. */
export const useAppNavigation = useNavigation<NativeStackNavigationProp<RouteParams>>;
