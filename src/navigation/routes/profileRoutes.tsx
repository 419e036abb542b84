export type ProfileParamList = {
  Notifications: undefined;
  History: { entityType: 'submission' | 'action'; entityId: string };
  SyncIssues: undefined;
};

export const profileRoutes = <></>;
