export interface PlanningTables {
  followUp: {
    id: string;
    orgId: string;
    roomId: string;
    sourceDocId: string;
    plannedOn: string;
    title: string;
    notes: string;
    redactedTitle: string;
    redactedNotes: string;
    createdAt: Date;
  };
  followUpChild: { orgId: string; followUpId: string; childId: string };
  followUpOutcome: { orgId: string; followUpId: string; outcomeId: string };
  followUpDocument: { orgId: string; followUpId: string; docId: string };
}
