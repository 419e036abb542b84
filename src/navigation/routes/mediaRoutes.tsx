export type MediaParamList = {
  /** Several ids are items of one repeating field, which one drawing signs. */
  Signature: { submissionIds: string[]; mode: 'sign' | 'countersign' };
};

export const mediaRoutes = <></>;
