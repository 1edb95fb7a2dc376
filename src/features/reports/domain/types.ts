import type { Schemas } from '../../../shared/api/types';

export type Catalogue = Schemas['ReportCatalogue'];
export type ReportSource = Schemas['ReportSource'];
export type ReportColumn = Schemas['ReportColumn'];
export type ReportFilter = Schemas['ReportFilter'];
export type ReportGrouping = Schemas['ReportGrouping'];
export type ReportResult = Schemas['ReportResult'];
export type ReportRow = Schemas['ReportRow'];
export type ReportTemplate = Schemas['ReportTemplate'];
export type DateRange = Schemas['ReportDateRange'];

export type NamedDefinition = Schemas['ReportDefinition'];
export type Definition = Omit<NamedDefinition, 'name'>;
export type FilterValue = Definition['filter'][string];
export type ExportFormat = 'xlsx' | 'pdf';
