export type FormParamList = {
  /** A form that is not on the phone is fetched from the server and shown read-only. */
  Form: { submissionId: string; isReadOnly?: boolean; fieldId?: string };
};

export const formRoutes = <></>;
