export type MediaParamList = Record<never, never>;

export const mediaRoutes = <></>;
