/** Short names for the generated API types. */
import type { components } from './schema';

export type Schemas = components['schemas'];

export type Organisation = Schemas['Organisation'];
export type User = Schemas['User'];
export type Role = User['role'];
export type MaintenanceObject = Schemas['MaintenanceObject'];
export type ObjectType = MaintenanceObject['type'];
export type ObjectStatus = MaintenanceObject['status'];
export type Code = Schemas['Code'];
export type CodeList = Code['list'];
export type MaintenancePlan = Schemas['MaintenancePlan'];
/** A follow-up order that is still in the queue has no number. */
export type WorkOrder = Omit<Schemas['WorkOrder'], 'number'> & { number: number | null };
export type OrderStatus = WorkOrder['status'];
export type StepResult = Schemas['StepResult'];
export type Event = Schemas['Event'];
export type EventType = Event['type'];
export type Resource = Schemas['Resource'];
export type ResourceKind = Resource['kind'];
export type Attachment = Schemas['Attachment'];

export type ChangePage = Schemas['ChangePage'];
export type ChangedRecords = Schemas['ChangedRecords'];
export type TableName = keyof ChangedRecords;
export type RowOf<Name extends TableName> = ChangedRecords[Name][number];
export type ErrorBody = Schemas['Error'];
