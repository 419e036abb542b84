export type FormParamList = {
  /** A form that is not on the phone is fetched from the server and shown read-only. */
  Form: { submissionId: string; isReadOnly?: boolean; fieldId?: string };
  /** Several ids are items of one repeating field, which one drawing signs. */
  Signature: { submissionIds: string[]; mode: 'sign' | 'countersign' };
};

export const formRoutes = <></>;
